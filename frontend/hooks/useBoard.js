import { useMemo } from 'react';
import { watchDuel, watchParticipants, watchScores } from '../../backend/data';
import { buildBoard } from '../../domain/duels/board';
import { isShareCode } from '../../domain/duels/shareCode';
import { getPrerenderedBoard } from '../platform/prerenderedPage';
import { useCachedDuel } from '../stores/duelCacheStore';
import useSubscription from './useSubscription';

/** Returns the server's board for `shareCode`; `board` is null until all of it has arrived. */
export function useLiveBoard(shareCode) {
    const params = isShareCode(shareCode) ? { shareCode } : null;
    const { data: duel, isOffline } = useSubscription(watchDuel, params);
    const { data: participants } = useSubscription(watchParticipants, params);
    const { data: scores } = useSubscription(watchScores, params);
    const board = useMemo(
        () => (duel && participants && scores ? buildBoard({ duel, participants, scores }) : null),
        [duel, participants, scores],
    );
    return { board, isOffline, isUnavailable: params === null || duel === null };
}

/** Like useLiveBoard, but starts from the saved or server-rendered board. */
export default function useBoard(shareCode) {
    const live = useLiveBoard(shareCode);
    const cachedDuel = useCachedDuel(shareCode);
    if (live.board || live.isUnavailable) return live;

    const prerenderedBoard = getPrerenderedBoard(shareCode);
    if (prerenderedBoard === null) return { ...live, isUnavailable: true };
    return { ...live, board: cachedDuel?.board ?? prerenderedBoard ?? null };
}
