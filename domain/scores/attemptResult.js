import { getFinishSec } from '../clock/attemptState.js';
import { AMRAP } from '../workouts/constants.js';
import countTotalReps from '../workouts/countTotalReps.js';
import { createAmrapResult, createCappedResult, createFinishedResult } from './scoreResult.js';
import { splitTotalReps } from './stopPosition.js';

/** Returns the result that the clock recorded for an ended `attempt`. */
export function getAttemptResult(attempt) {
    const { workout, splitsMs } = attempt;
    if (workout.format === AMRAP) return createAmrapResult(splitsMs.length, 0);
    const finishSec = getFinishSec(attempt);
    return finishSec
        ? createFinishedResult(finishSec)
        : createCappedResult(countTotalReps(workout, splitsMs.length));
}

/** Drops the splits that `result` contradicts, and ends a complete set with its finish time. */
export function fitSplitsToResult(workout, splitsSec, result) {
    if (workout.format === AMRAP) return splitsSec.slice(0, result.rounds);
    if (!result.finished) {
        return splitsSec.slice(0, splitTotalReps(workout, result.reps).roundIndex);
    }

    const earlierSplits = splitsSec
        .slice(0, workout.rounds - 1)
        .filter((splitSec) => splitSec < result.timeSec);
    const hasEveryRound = workout.rounds > 1 && earlierSplits.length === workout.rounds - 1;
    return hasEveryRound ? [...earlierSplits, result.timeSec] : earlierSplits;
}
