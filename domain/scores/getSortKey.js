import { AMRAP } from '../workouts/constants.js';
import countScoreReps from './countScoreReps.js';

// Exceeds the longest cap plus the largest rep count, so non-finishers sort after all finishers.
const CAPPED_SORT_KEY_BASE = 100000;

/** Returns an integer that is lower for a better `result`. firestore.rules verifies the stored copy. */
export default function getSortKey(workout, result, repsPerRound) {
    // Subtraction avoids -0, which Firestore would store as a double.
    if (workout.format === AMRAP) return 0 - countScoreReps(workout, result, repsPerRound);
    return result.finished ? result.timeSec : CAPPED_SORT_KEY_BASE - result.reps;
}
