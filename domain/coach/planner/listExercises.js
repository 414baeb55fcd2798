import movements from '../catalogue/movements.js';

// Athletes who check a piece of equipment expect to use it.
const EQUIPMENT_WEIGHT_FACTOR = 2.5;

function expandMovement(movement) {
    const weight =
        movement.frequency * (movement.equipment.length > 0 ? EQUIPMENT_WEIGHT_FACTOR : 1);
    const expandLoads = (role, loadsKg) =>
        loadsKg.map((loadKg) => ({ movement, role, loadKg, weight: weight / loadsKg.length }));
    return [
        ...movement.roles.map((role) => ({ movement, role, loadKg: null, weight })),
        ...expandLoads('light', movement.lightKg),
        ...expandLoads('heavy', movement.heavyKg),
    ];
}

const EXERCISES = movements.flatMap(expandMovement);

/**
 * Returns the exercises that `equipment` allows. An exercise is a `movement` in one `role` at one
 * `loadKg`, with a sampling `weight`.
 */
export default function listExercises(equipment) {
    return EXERCISES.filter(({ movement }) =>
        movement.equipment.every((item) => equipment.includes(item)),
    );
}
