import { useEffect } from 'react';
import { watchScoreDetails } from '../../backend/data';
import { findPaceRival, listRivalCandidateIds } from '../../domain/clock/paceRival';
import { findRow, trimBoard } from '../../domain/duels/board';
import { useLiveBoard } from '../hooks/useBoard';
import useSubscription from '../hooks/useSubscription';
import { cacheDuel, removeCachedDuel } from '../stores/duelCacheStore';
import { confirmDelivery } from '../stores/outboxStore';

const CACHED_ROW_COUNT = 30;
// Merges the snapshots of one commit into one save, after the visible screen has updated.
const SAVE_DELAY_MS = 50;

/** Keeps the saved copy of one joined duel current. */
export default function JoinedDuelSync({ shareCode, profileId }) {
    const { board, isUnavailable } = useLiveBoard(shareCode);
    // Sorted, so that a change of order among the leaders keeps the listener.
    const profileIds = board && [profileId, ...listRivalCandidateIds(board.rows, profileId)].sort();
    const { data: scoreDetails } = useSubscription(
        watchScoreDetails,
        board && { shareCode, profileIds },
    );

    useEffect(() => {
        if (!board || !scoreDetails) return undefined;
        const timer = setTimeout(
            () =>
                cacheDuel(shareCode, {
                    board: trimBoard(board, CACHED_ROW_COUNT, profileId),
                    ownDetails:
                        scoreDetails.find((details) => details.profileId === profileId) ?? null,
                    paceRival: findPaceRival(board.rows, scoreDetails, profileId),
                }),
            SAVE_DELAY_MS,
        );
        return () => clearTimeout(timer);
    }, [board, scoreDetails, shareCode, profileId]);

    useEffect(() => {
        if (isUnavailable) removeCachedDuel(shareCode);
    }, [isUnavailable, shareCode]);

    const ownScore = findRow(board, profileId)?.score;
    useEffect(() => {
        if (ownScore) confirmDelivery(ownScore);
    }, [ownScore]);

    return null;
}
