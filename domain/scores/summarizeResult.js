import formatInteger from '../text/formatInteger.js';
import formatDuration from '../time/formatDuration.js';
import countTotalReps from '../workouts/countTotalReps.js';
import countScoreReps from './countScoreReps.js';

const NO_VALUE = '–';

/** Returns the time, total reps and average round time of `result`, which may be null, as text. */
export default function summarizeResult(workout, result, elapsedSec = workout.durationSec) {
    if (!result) return { time: NO_VALUE, totalReps: NO_VALUE, perRound: NO_VALUE };

    const timeSec = result.timeSec ?? elapsedSec;
    const totalReps = countScoreReps(workout, result);
    const roundCount = (totalReps / countTotalReps(workout)) * (workout.rounds ?? 1);
    return {
        time: formatDuration(timeSec),
        totalReps: formatInteger(totalReps),
        perRound: roundCount >= 1 ? formatDuration(Math.round(timeSec / roundCount)) : NO_VALUE,
    };
}
