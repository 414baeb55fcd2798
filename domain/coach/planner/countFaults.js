import { AMRAP } from '../../workouts/constants.js';
import getRepsPerRound from '../../workouts/repsPerRound.js';
import listEquipment from '../listEquipment.js';
import listPerformedLines from '../listPerformedLines.js';
import simulateWorkout from '../pace/simulateWorkout.js';
import estimateWorkSec from './estimateWorkSec.js';
import sharesPattern from './sharesPattern.js';
import sumBy from './sumBy.js';
import sumLineVolume from './sumLineVolume.js';

// The margin below the cap lets athletes who are slower than the median finish too.
const CAP_SHARE = [0.65, 0.88];
const AMRAP_ROUND_SEC = [62, 295];
const AMRAP_ROUND_COUNT = [2.5, 14];
const MAX_EQUIPMENT_COUNT = 3;
const SIMULATED_RULE_COUNT = 2;

const isCardio = ({ movement }) => movement.roles.includes('cardio');
// The lines that define each emphasis, and their minimum share of the work time.
const EMPHASIS_RULES = {
    cardio: { isDefining: isCardio, minShare: 0.4 },
    heavy: { isDefining: ({ role }) => role === 'heavy' || role === 'strength', minShare: 0.35 },
    bodyweight: { isDefining: (line) => !isCardio(line), minShare: 0.6 },
};

const isInRange = (value, [min, max]) => value >= min && value <= max;

function fitsDuration({ format, durationSec }, timeSec, roundCount) {
    if (format !== AMRAP) return timeSec !== null && isInRange(timeSec / durationSec, CAP_SHARE);
    return (
        isInRange(durationSec / roundCount, AMRAP_ROUND_SEC) &&
        isInRange(roundCount, AMRAP_ROUND_COUNT)
    );
}

function fitsVolumeLimits({ lines }, roundCount) {
    return lines.every(({ movement, limits }) => {
        const sets = lines.filter((line) => line.movement === movement);
        return sumBy(sets, (line) => sumLineVolume(line, Math.ceil(roundCount))) <= limits.maxTotal;
    });
}

/** Checks the order in which lines are performed, from one round into the next as well. */
function alternatesPatterns(draft) {
    const sequence = listPerformedLines(draft, draft.rounds ?? 2);
    return sequence.slice(1).every((line, index) => !sharesPattern(sequence[index], line));
}

function fitsEquipment({ lines }, equipment) {
    const usedCount = listEquipment(lines.map(({ movement }) => movement)).length;
    return isInRange(usedCount, [Math.min(equipment.length, 1), MAX_EQUIPMENT_COUNT]);
}

function fitsEmphasis({ lines, rounds }, emphasis) {
    const roundCount = rounds ?? 1;
    const { isDefining, minShare } = EMPHASIS_RULES[emphasis];
    const definingSec = estimateWorkSec(lines.filter(isDefining), roundCount);
    return definingSec >= minShare * estimateWorkSec(lines, roundCount);
}

const countFalse = (results) => results.filter((isSatisfied) => !isSatisfied).length;

/** Returns how many programming rules `draft` breaks as an answer to a request. */
export default function countFaults(draft, { equipment, emphasis }) {
    const compositionFaultCount = countFalse([
        // An athlete who lacks a skill must still score on the first line.
        draft.lines[0].movement.skill === 'basic',
        alternatesPatterns(draft),
        fitsEquipment(draft, equipment),
        fitsEmphasis(draft, emphasis),
    ]);
    // The simulation is costly, so a draft with a fault counts as failing the simulated rules.
    if (compositionFaultCount > 0) return compositionFaultCount + SIMULATED_RULE_COUNT;

    const { timeSec, totalReps } = simulateWorkout(draft);
    const roundCount = draft.rounds ?? totalReps / getRepsPerRound(draft);
    return countFalse([
        fitsDuration(draft, timeSec, roundCount),
        fitsVolumeLimits(draft, roundCount),
    ]);
}
