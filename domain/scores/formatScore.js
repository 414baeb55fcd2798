import formatCount from '../text/formatCount.js';
import formatDuration from '../time/formatDuration.js';
import { AMRAP } from '../workouts/constants.js';
import countScoreReps from './countScoreReps.js';

/** Formats `result` as "6 + 12", "9:00" or "150 reps". */
export default function formatScore(workout, result) {
    if (workout.format === AMRAP) return `${result.rounds} + ${result.extraReps}`;
    return result.finished ? formatDuration(result.timeSec) : formatCount(result.reps, 'rep');
}

/** Returns the caption under a formatted score: "282 reps", "finished" or "at the cap". */
export function formatScoreCaption(workout, result) {
    if (workout.format === AMRAP) return formatCount(countScoreReps(workout, result), 'rep');
    return result.finished ? 'finished' : 'at the cap';
}
