import { getSplitsSec } from '../../domain/clock/attemptState';
import { findRow } from '../../domain/duels/board';
import { getAttemptResult } from '../../domain/scores/attemptResult';
import { pickResult } from '../../domain/scores/scoreResult';
import { useAttempt } from '../stores/attemptStore';
import { useCachedDuel } from '../stores/duelCacheStore';
import { useUndeliveredEntry } from '../stores/outboxStore';
import { useOutboxStore } from '../stores/persistence/persistedStores';
import { useProfile } from '../stores/sessionStore';
import useBoard from './useBoard';

const BLANK_SCORE = { result: null, note: null, splitsSec: [], mode: 'solo' };

/** Returns the note and splits of the athlete's own `score`: null for none, undefined until known. */
function usePostedDetails(score) {
    const cachedDuel = useCachedDuel(score?.duelId);
    const outboxEntry = useOutboxStore((state) => state.entries[score?.duelId]);
    if (!score) return null;
    if (outboxEntry?.submissionId === score.submissionId) {
        return { note: outboxEntry.note, splitsSec: outboxEntry.splitsSec };
    }
    const cachedScore = findRow(cachedDuel?.board, score.profileId)?.score;
    return cachedScore?.submissionId === score.submissionId ? cachedDuel.ownDetails : undefined;
}

/**
 * Gathers what Score Entry knows about a duel. `previousScore` is the athlete's queued or posted
 * score, or null. `initialScore` fills the form: the clock's attempt, or else the previous score.
 */
export default function useScoreContext(shareCode) {
    const profileId = useProfile().id;
    const boardState = useBoard(shareCode);
    const attempt = useAttempt(shareCode);
    const queuedScore = useUndeliveredEntry(shareCode);
    const ownRow = findRow(boardState.board, profileId);
    const postedDetails = usePostedDetails(ownRow?.score);

    const postedScore = ownRow?.score && {
        ...BLANK_SCORE,
        ...postedDetails,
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
        // An edit made before the posted note and splits have loaded would erase them.
        isAwaitingDetails: !attempt && Boolean(isPostedCurrent) && postedDetails === undefined,
        initialScore: clockScore ?? previousScore ?? BLANK_SCORE,
    };
}
