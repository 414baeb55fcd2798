import { AMRAP } from '../../workouts/constants.js';
import countLineReps from '../../workouts/countLineReps.js';
import listPerformedLines from '../listPerformedLines.js';
import convertQuantity from './convertQuantity.js';
import { convertClockToWorkSec, convertWorkToClockSec } from './endurance.js';
import getUnitEffort from './getUnitEffort.js';
import paceParameters from './paceParameters.js';

/** Returns a line's scored `repCount`, with the effort of each of those reps. */
function buildSet(line) {
    const repCount = countLineReps(line);
    const unitsPerRep = convertQuantity(line) / repCount;
    const effort = getUnitEffort(line.movement, line.loadKg);
    return {
        movement: line.movement,
        repCount,
        moveSec: line.unit === 'sec' ? line.quantity : effort.moveSec * unitsPerRep,
        fatigueCost: effort.fatigueCost * unitsPerRep,
    };
}

function buildSets(workout) {
    const roundCount = workout.format === AMRAP ? 1 : (workout.rounds ?? 1);
    return listPerformedLines(workout, roundCount).map(buildSet);
}

function getTransitionSec(previousMovement, movement) {
    if (!previousMovement || previousMovement === movement) return 0;
    const { transitionSec, equipmentSetupSec } = paceParameters;
    return transitionSec + (movement.equipment.length > 0 ? equipmentSetupSec : 0);
}

function getFatigue(athlete, pattern) {
    const { level, updatedAtSec } = athlete.fatigueByPattern[pattern] ?? {
        level: 0,
        updatedAtSec: 0,
    };
    return level * Math.exp((updatedAtSec - athlete.workSec) / paceParameters.recoverySec);
}

function performRep(athlete, { movement, moveSec, fatigueCost }) {
    const { restSec, secondaryFatigueShare } = paceParameters;
    athlete.workSec += moveSec + restSec * fatigueCost * getFatigue(athlete, movement.patterns[0]);
    movement.patterns.forEach((pattern, index) => {
        const share = index === 0 ? 1 : secondaryFatigueShare;
        const level = getFatigue(athlete, pattern) + share * fatigueCost;
        athlete.fatigueByPattern[pattern] = { level, updatedAtSec: athlete.workSec };
    });
}

/**
 * Simulates a median athlete rep by rep and returns `{ timeSec, totalReps }`. Each line of
 * `workout` carries its `movement`. A For Time `durationSec` may be Infinity.
 */
export default function simulateWorkout(workout) {
    const sets = buildSets(workout);
    const setCount = workout.format === AMRAP && sets.length > 0 ? Infinity : sets.length;
    const maxWorkSec = convertClockToWorkSec(workout.durationSec);
    const athlete = { workSec: 0, fatigueByPattern: {} };
    let previousMovement = null;
    let totalReps = 0;

    for (let setIndex = 0; setIndex < setCount; setIndex += 1) {
        const set = sets[setIndex % sets.length];
        athlete.workSec += getTransitionSec(previousMovement, set.movement);
        previousMovement = set.movement;
        for (let repIndex = 0; repIndex < set.repCount; repIndex += 1) {
            performRep(athlete, set);
            if (athlete.workSec > maxWorkSec) return { timeSec: null, totalReps };
            totalReps += 1;
        }
    }
    return { timeSec: Math.ceil(convertWorkToClockSec(athlete.workSec)), totalReps };
}
