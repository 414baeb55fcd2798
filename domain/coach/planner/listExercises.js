import movements from '../catalogue/movements.js';
import getUnitEffort from '../pace/getUnitEffort.js';
import paceParameters from '../pace/paceParameters.js';
import getVolumeLimits from './getVolumeLimits.js';

const TYPICAL_FATIGUE = 0.7;

function buildExercise(movement, role, loadKg) {
    const { moveSec, fatigueCost } = getUnitEffort(movement, loadKg);
    const unitSec = moveSec + paceParameters.restSec * fatigueCost * TYPICAL_FATIGUE;
    return { movement, role, loadKg, unitSec, limits: getVolumeLimits(movement, role, loadKg) };
}

const EXERCISES = movements.flatMap((movement) => [
    ...movement.roles.map((role) => buildExercise(movement, role, null)),
    ...movement.lightKg.map((loadKg) => buildExercise(movement, 'light', loadKg)),
    ...movement.heavyKg.map((loadKg) => buildExercise(movement, 'heavy', loadKg)),
]);

/**
 * Returns the exercises that `equipment` allows. An exercise is a `movement` in one `role` at one
 * `loadKg`, with its volume `limits` and `unitSec`, a rough pace for sizing a draft.
 */
export default function listExercises(equipment) {
    return EXERCISES.filter(({ movement }) =>
        movement.equipment.every((item) => equipment.includes(item)),
    );
}
