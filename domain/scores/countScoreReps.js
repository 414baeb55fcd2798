import { AMRAP } from '../workouts/constants.js';
import countTotalReps from '../workouts/countTotalReps.js';
import getRepsPerRound from '../workouts/repsPerRound.js';

/** Returns the rep count that `result` stands for. Pass `repsPerRound` when calling in a loop. */
export default function countScoreReps(workout, result, repsPerRound = getRepsPerRound(workout)) {
    if (workout.format === AMRAP) return result.rounds * repsPerRound + (result.extraReps ?? 0);
    return result.finished ? countTotalReps(workout) : result.reps;
}
