import { useEffect } from 'react';
import { findRow, trimBoard } from '../../domain/duels/board';
import { useLiveBoard } from '../hooks/useBoard';
import { cacheDuel, removeCachedDuel } from '../stores/duelCacheStore';
import { confirmDelivery } from '../stores/outboxStore';
import useBoardDetails from './useBoardDetails';

const CACHED_ROW_COUNT = 30;
// Merges the snapshots of one commit into one save, after the visible screen has updated.
const SAVE_DELAY_MS = 50;

/** Keeps the saved copy of one joined duel current. */
export default function JoinedDuelSync({ shareCode, profileId }) {
    const { board, isUnavailable } = useLiveBoard(shareCode);
    const details = useBoardDetails(board, profileId);

    useEffect(() => {
        if (!details) return undefined;
        const timer = setTimeout(
            () =>
                cacheDuel(shareCode, {
                    ...details,
                    board: trimBoard(board, CACHED_ROW_COUNT, profileId),
                }),
            SAVE_DELAY_MS,
        );
        return () => clearTimeout(timer);
    }, [board, details, shareCode, profileId]);

    useEffect(() => {
        if (isUnavailable) removeCachedDuel(shareCode);
    }, [isUnavailable, shareCode]);

    const ownScore = findRow(board, profileId)?.score;
    useEffect(() => {
        if (ownScore) confirmDelivery(ownScore);
    }, [ownScore]);

    return null;
}
