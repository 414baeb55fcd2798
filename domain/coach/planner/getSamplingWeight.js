const EQUIPMENT_FACTOR = 2.5;
// A machine on a cardio day and a barbell on a heavy day are what athletes expect most.
const SIGNATURE_EQUIPMENT_FACTOR = 5;

function getEquipmentFactor({ movement, role }) {
    if (movement.equipment.length === 0) return 1;
    const isSignature =
        movement.family === 'machine' ||
        (role === 'heavy' && movement.equipment.includes('barbell'));
    return isSignature ? SIGNATURE_EQUIPMENT_FACTOR : EQUIPMENT_FACTOR;
}

function isLastResort({ movement, role }) {
    return movement.frequency === 1 && movement.equipment.length === 0 && role !== 'strength';
}

/** Returns the relative probability of `exercise` when `equipmentCount` items are available. */
export default function getSamplingWeight(exercise, equipmentCount) {
    const { frequency, lightKg, heavyKg } = exercise.movement;
    if (isLastResort(exercise) && equipmentCount > 1) return 0;

    // A low `equipmentCount` leaves few candidates, so `frequency` weighs less to keep variety.
    const exponent = Math.min(0.5 + 0.2 * equipmentCount, 1.5);
    const loadCount = { light: lightKg.length, heavy: heavyKg.length }[exercise.role] ?? 1;
    return (frequency ** exponent * getEquipmentFactor(exercise)) / loadCount;
}
