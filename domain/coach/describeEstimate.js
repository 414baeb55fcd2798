import { MAX_DURATION_MIN } from '../limits.js';
import formatCount from '../text/formatCount.js';
import formatInteger from '../text/formatInteger.js';
import { AMRAP } from '../workouts/constants.js';
import countTotalReps from '../workouts/countTotalReps.js';
import getRepsPerRound from '../workouts/repsPerRound.js';
import predictResult from './predictResult.js';

const RANGE_MARGIN = 0.12;
const MIN_SEC_SHOWN_AS_MINUTES = 90;
const MIN_ROUNDS_SHOWN = 2;

/** Formats the integers around `value` as "4 to 6", with `maxValue` as the upper bound. */
function formatRange(value, maxValue = Infinity) {
    const upper = Math.min(
        Math.max(Math.round(value * (1 + RANGE_MARGIN)), Math.ceil(value), 2),
        maxValue,
    );
    const lower = Math.min(Math.round(value * (1 - RANGE_MARGIN)), Math.floor(value), upper - 1);
    return `${formatInteger(lower)} to ${formatInteger(upper)}`;
}

function describeAmrap(workout, { totalReps }) {
    const roundCount = totalReps / getRepsPerRound(workout);
    if (totalReps === 0) return 'completes no rep in this time';
    if (roundCount * (1 + RANGE_MARGIN) < 1) {
        return `gets ${formatRange(totalReps)} reps, short of one round`;
    }
    const isCountedInReps = roundCount < MIN_ROUNDS_SHOWN || roundCount === totalReps;
    return isCountedInReps
        ? `gets ${formatRange(totalReps)} reps`
        : `gets ${formatRange(roundCount)} rounds`;
}

function describeFinish({ durationSec }, { timeSec }) {
    const capSec = durationSec || Infinity;
    return timeSec < MIN_SEC_SHOWN_AS_MINUTES
        ? `finishes in ${formatRange(timeSec, capSec)} s`
        : `finishes in ${formatRange(timeSec / 60, Math.ceil(capSec / 60))} min`;
}

function describeCappedResult(workout, { totalReps }) {
    const { timeSec } = predictResult({ ...workout, durationSec: MAX_DURATION_MIN * 60 });
    const progress = `${formatInteger(totalReps)} of ${formatCount(countTotalReps(workout), 'rep')}`;
    const duration = timeSec ? `about ${Math.ceil(timeSec / 60)}` : `more than ${MAX_DURATION_MIN}`;
    return `gets ${progress} by the cap and needs ${duration} min to finish`;
}

function describeResult(workout, result) {
    if (workout.format === AMRAP) return describeAmrap(workout, result);
    return result.timeSec === null
        ? describeCappedResult(workout, result)
        : describeFinish(workout, result);
}

/** Returns `{ text, isCapOutOfReach }` for a workout card, or null if there is no prediction. */
export default function describeEstimate(workout) {
    const result = predictResult(workout);
    if (!result) return null;
    return {
        text: `A typical athlete ${describeResult(workout, result)}`,
        isCapOutOfReach: workout.format !== AMRAP && result.timeSec === null,
    };
}
