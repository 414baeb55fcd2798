import { MAX_SCORE_REPS, MAX_SCORE_ROUNDS } from '../limits.js';
import formatCount from '../text/formatCount.js';
import formatDuration from '../time/formatDuration.js';
import { AMRAP } from '../workouts/constants.js';
import countTotalReps from '../workouts/countTotalReps.js';
import getRepsPerRound from '../workouts/repsPerRound.js';

const isIntegerInRange = (value, min, max) =>
    Number.isInteger(value) && value >= min && value <= max;

function validateAmrapResult(workout, { rounds, extraReps }) {
    const repsPerRound = getRepsPerRound(workout);
    const errors = {};
    if (!isIntegerInRange(rounds, 0, MAX_SCORE_ROUNDS)) {
        errors.rounds = `Rounds go from 0 to ${MAX_SCORE_ROUNDS}.`;
    }
    if (!isIntegerInRange(extraReps, 0, repsPerRound - 1)) {
        errors.extraReps = `A round is ${formatCount(repsPerRound, 'rep')}, so extra reps must be less than ${repsPerRound}.`;
    }
    return errors;
}

function validateFinishedResult({ durationSec }, { timeSec }) {
    if (isIntegerInRange(timeSec, 1, durationSec)) return {};
    return timeSec > durationSec
        ? { timeSec: `That is over the ${formatDuration(durationSec)} cap.` }
        : { timeSec: 'A finish time must be at least 1 second.' };
}

function validateCappedResult(workout, { reps }) {
    const maxReps = Math.min(countTotalReps(workout), MAX_SCORE_REPS);
    if (isIntegerInRange(reps, 0, maxReps)) return {};
    return { reps: `The whole workout is ${formatCount(maxReps, 'rep')}. Enter 0 to ${maxReps}.` };
}

/** Returns user-facing error messages keyed by field; an empty object means `result` is valid. */
export default function validateResult(workout, result) {
    if (workout.format === AMRAP) return validateAmrapResult(workout, result);
    return result.finished
        ? validateFinishedResult(workout, result)
        : validateCappedResult(workout, result);
}
