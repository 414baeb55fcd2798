import formatCount from '../text/formatCount.js';
import formatDurationWithUnits from '../time/formatDurationWithUnits.js';
import { AMRAP, FORMAT_LABELS, METRES_PER_REP } from './constants.js';
import countTotalReps from './countTotalReps.js';
import formatLoad from './formatLoad.js';
import formatQuantity from './formatQuantity.js';
import getRepsPerRound from './repsPerRound.js';

/** Returns "AMRAP 12 min" or "For Time". */
export function describeFormat({ format, durationSec }) {
    const label = FORMAT_LABELS[format];
    return format === AMRAP ? `${label} ${formatDurationWithUnits(durationSec)}` : label;
}

export function describeGoal({ format, rounds, durationSec }) {
    if (format === AMRAP) return 'As many rounds and reps as possible';
    const work = rounds > 1 ? `${rounds} rounds` : 'Once through';
    return `${work}, as fast as you can · ${formatDurationWithUnits(durationSec)} cap`;
}

export function describeRepCounting(workout) {
    const usesUnit = (unit) => workout.lines.some((line) => line.unit === unit);
    const total =
        workout.format === AMRAP
            ? `${formatCount(getRepsPerRound(workout), 'rep')} a round`
            : `${formatCount(countTotalReps(workout), 'rep')} in all`;
    return [
        total,
        usesUnit('m') && `${METRES_PER_REP} m counts as 1 rep`,
        usesUnit('sec') && 'a hold counts as 1 rep',
    ]
        .filter(Boolean)
        .join(' · ');
}

/** Returns "15 Kettlebell swings 24/16 kg". */
export function describeLine(workout, line, displayUnit) {
    return [formatQuantity(line), line.name, formatLoad(workout, line, displayUnit)]
        .filter(Boolean)
        .join(' ');
}

/** Returns the whole workout as one line, for share messages and link cards. */
export function summarizeWorkout(workout) {
    const { format, rounds, durationSec } = workout;
    const forTimeLabel = rounds > 1 ? `${rounds} rounds for time` : FORMAT_LABELS[format];
    const heading =
        format === AMRAP
            ? describeFormat(workout)
            : `${forTimeLabel} (${formatDurationWithUnits(durationSec)} cap)`;
    return `${heading}: ${workout.lines.map((line) => describeLine(workout, line)).join(', ')}`;
}
