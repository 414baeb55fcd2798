import predictResult from '../coach/predictResult.js';
import { isDuelActive } from '../duels/duelStatus.js';
import shouldCloseEarly from '../duels/shouldCloseEarly.js';
import getSortKey from './getSortKey.js';

// Relative to the median athlete of the pace model.
const MAX_PLAUSIBLE_SPEEDUP = 5;

/** Returns whether a first score from the athlete in `ownRow` would close the duel on `board`. */
export function wouldCloseDuel(board, ownRow, now) {
    if (ownRow.score || !isDuelActive(board.duel, now)) return false;
    const { participantCount, scoreCount, duel } = board;
    return shouldCloseEarly({
        participantCount,
        scoreCount: scoreCount + 1,
        expectedAthletes: duel.expectedAthletes,
    });
}

export function isWorseResult(workout, result, previousResult) {
    return getSortKey(workout, result) > getSortKey(workout, previousResult);
}

/** Returns whether `result` is a finish that is more likely a mistaken tap than a real time. */
export function isImplausiblyFast(workout, { timeSec }) {
    const prediction = timeSec !== null && predictResult(workout);
    if (!prediction) return false;
    return timeSec * MAX_PLAUSIBLE_SPEEDUP < (prediction.timeSec ?? workout.durationSec);
}
