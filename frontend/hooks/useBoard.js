import { useMemo } from 'react';
import { watchDuel, watchParticipants, watchScores, watchTopRows } from '../../backend/data';
import { buildBoard, buildPreviewBoard } from '../../domain/duels/board';
import { isShareCode } from '../../domain/duels/shareCode';
import { getPrerenderedBoard } from '../platform/prerenderedPage';
import { useCachedDuel } from '../stores/duelCacheStore';
import useSubscription from './useSubscription';

/**
 * Returns the server's board for `shareCode`; `board` is null until all of it has arrived. With
 * `topRowsOnly` it holds only the top rows, so that a view does not cost a read per score.
 */
export function useLiveBoard(shareCode, { topRowsOnly = false } = {}) {
    const params = isShareCode(shareCode) ? { shareCode } : null;
    const { data: duel, isOffline } = useSubscription(watchDuel, params);
    const { data: participants } = useSubscription(watchParticipants, topRowsOnly ? null : params);
    const { data: scores } = useSubscription(watchScores, topRowsOnly ? null : params);
    const { data: topRows } = useSubscription(
        watchTopRows,
        topRowsOnly && duel ? { shareCode, isClosed: duel.status === 'closed' } : null,
    );
    const board = useMemo(() => {
        if (duel && topRows) return buildPreviewBoard({ duel, ...topRows });
        return duel && participants && scores ? buildBoard({ duel, participants, scores }) : null;
    }, [duel, participants, scores, topRows]);
    return { board, isOffline, isUnavailable: params === null || duel === null };
}

/** Like useLiveBoard, but starts from the saved or server-rendered board. */
export default function useBoard(shareCode, options) {
    const live = useLiveBoard(shareCode, options);
    const cachedDuel = useCachedDuel(shareCode);
    if (live.board || live.isUnavailable) return live;

    const prerenderedBoard = getPrerenderedBoard(shareCode);
    if (prerenderedBoard === null) return { ...live, isUnavailable: true };
    return { ...live, board: cachedDuel?.board ?? prerenderedBoard ?? null };
}
