import { MAX_DURATION_MIN } from '../limits.js';
import countTotalReps from '../workouts/countTotalReps.js';
import findMovement from './catalogue/findMovement.js';
import simulateWorkout from './pace/simulateWorkout.js';

/**
 * Predicts a median athlete's `{ timeSec, totalReps }`; `timeSec` is null unless the workout is
 * finished. Returns null if a movement is unknown or `workout` holds no work.
 */
export default function predictResult(workout) {
    const lines = workout.lines.map((line) => ({ ...line, movement: findMovement(line) }));
    if (lines.some((line) => !line.movement) || countTotalReps(workout) === 0) return null;
    const durationSec = workout.durationSec || MAX_DURATION_MIN * 60;
    return simulateWorkout({ ...workout, durationSec, lines });
}
