import { getSplitsSec } from '../../domain/clock/attemptState';
import { findRow } from '../../domain/duels/board';
import { getAttemptResult } from '../../domain/scores/attemptResult';
import { pickResult } from '../../domain/scores/scoreResult';
import { useAttempt } from '../stores/attemptStore';
import { useCachedDuel } from '../stores/duelCacheStore';
import { useUndeliveredEntry } from '../stores/outboxStore';
import { useProfile } from '../stores/sessionStore';
import useBoard from './useBoard';

const BLANK_SCORE = { result: null, note: null, splitsSec: [], mode: 'solo' };

/**
 * Gathers what Score Entry knows about a duel. `previousScore` is the athlete's queued or posted
 * score, or null. `initialScore` fills the form: the clock's attempt, or else the previous score.
 */
export default function useScoreContext(shareCode) {
    const profileId = useProfile().id;
    const boardState = useBoard(shareCode);
    const attempt = useAttempt(shareCode);
    const queuedScore = useUndeliveredEntry(shareCode);
    const cachedDuel = useCachedDuel(shareCode);
    const ownRow = findRow(boardState.board, profileId);

    const postedScore = ownRow?.score && {
        ...BLANK_SCORE,
        ...cachedDuel?.ownDetails,
        result: pickResult(ownRow.score),
        mode: ownRow.score.mode,
    };
    const isPostedCurrent = postedScore && queuedScore?.state !== 'pending';
    const previousScore = isPostedCurrent ? postedScore : queuedScore;
    const clockScore = attempt && {
        result: getAttemptResult(attempt),
        note: null,
        splitsSec: getSplitsSec(attempt),
        mode: attempt.mode,
    };
    return {
        shareCode,
        profileId,
        boardState,
        ownRow,
        attempt,
        workout: attempt?.workout ?? boardState.board?.duel.workout,
        previousScore,
        postedNote: postedScore?.note ?? null,
        // An edit made before the posted note and splits have loaded would erase them.
        isAwaitingDetails: !attempt && Boolean(postedScore) && !cachedDuel,
        initialScore: clockScore ?? previousScore ?? BLANK_SCORE,
    };
}
