import isDeepEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { watchScoreDetails } from '../../backend/data';
import { findPaceRival, listRivalCandidates } from '../../domain/clock/paceRival';
import { findRow } from '../../domain/duels/board';
import useSubscription from '../hooks/useSubscription';
import { useCachedDuel } from '../stores/duelCacheStore';

const NO_DETAILS = { ownDetails: null, paceRival: null };

function listSourceScores(board, profileId) {
    const rows = [findRow(board, profileId), ...listRivalCandidates(board?.rows ?? [], profileId)];
    return rows.map((row) => row?.score).filter(Boolean);
}

/**
 * Returns the `ownDetails` and `paceRival` that belong to `board`: null until they are known, and an
 * empty object if the saved ones still do. Notes and splits change only with a submission.
 */
export default function useBoardDetails(board, profileId) {
    const shareCode = board?.duel.shareCode;
    const cachedDuel = useCachedDuel(shareCode);
    const scores = listSourceScores(board, profileId);
    const hasScores = scores.length > 0;
    const isCached = isDeepEqual(scores, listSourceScores(cachedDuel?.board, profileId));

    // `submissionIds` only restarts the subscription, so that its data is never older than `board`.
    const params = {
        shareCode,
        profileIds: scores.map(({ id }) => id),
        submissionIds: scores.map(({ submissionId }) => submissionId),
    };
    const { data: scoreDetails } = useSubscription(
        watchScoreDetails,
        hasScores && !isCached ? params : null,
    );

    return useMemo(() => {
        if (!board) return null;
        if (!hasScores) return NO_DETAILS;
        if (isCached) return {};
        if (!scoreDetails) return null;
        return {
            ownDetails: scoreDetails.find((details) => details.profileId === profileId) ?? null,
            paceRival: findPaceRival(board.rows, scoreDetails, profileId),
        };
    }, [board, hasScores, isCached, scoreDetails, profileId]);
}
