import { FREE_WEIGHTS, MACHINES } from '../equipmentGroups.js';
import getSamplingWeight from './getSamplingWeight.js';
import listExercises from './listExercises.js';

// `timeShare` is the slot's part of a round, relative to the other slots.
const MAIN_CARDIO = { roles: ['cardio'], timeShare: 2 };
const RUN_OR_MACHINE = { ...MAIN_CARDIO, patterns: ['cardio'] };
const SECOND_CARDIO = { roles: ['cardio'], timeShare: 1.3 };
const CONDITIONING = { roles: ['light', 'drill'], timeShare: 1 };
const MIXED = { roles: ['light', 'drill', 'gymnastics'], timeShare: 1 };
const HEAVY_LIFT = { roles: ['heavy'], timeShare: 1.3 };
const MAIN_LIFT = { ...HEAVY_LIFT, patterns: ['squat', 'hinge', 'push'] };
const STRENGTH = { roles: ['strength'], timeShare: 1.1 };
const MAIN_STRENGTH = { ...STRENGTH, patterns: ['squat', 'push', 'pull'] };
const STRENGTH_OR_RECOVERY = { roles: ['strength', 'cardio', 'light'], timeShare: 1 };
const GYMNASTICS = { roles: ['gymnastics'], timeShare: 1 };
const ACCESSORY = { roles: ['gymnastics', 'cardio'], timeShare: 1 };

const LATER_CARDIO_SLOTS = [CONDITIONING, MIXED, SECOND_CARDIO, MIXED, SECOND_CARDIO, MIXED, MIXED];
const HEAVY_SLOTS = [
    MAIN_LIFT,
    ACCESSORY,
    HEAVY_LIFT,
    ACCESSORY,
    HEAVY_LIFT,
    ACCESSORY,
    HEAVY_LIFT,
    STRENGTH,
];
const BODYWEIGHT_SLOTS = [
    GYMNASTICS,
    GYMNASTICS,
    ACCESSORY,
    ACCESSORY,
    GYMNASTICS,
    ACCESSORY,
    GYMNASTICS,
    GYMNASTICS,
];
const UNLOADED_HEAVY_SLOTS = [
    MAIN_STRENGTH,
    STRENGTH,
    STRENGTH_OR_RECOVERY,
    STRENGTH,
    STRENGTH_OR_RECOVERY,
    STRENGTH_OR_RECOVERY,
    STRENGTH,
    STRENGTH,
];

function fitsSlot({ movement, role, loadKg }, { roles, patterns }) {
    if (patterns && !patterns.includes(movement.patterns[0])) return false;
    // A movement that has several of the slot's roles is a candidate only in the first of them.
    return loadKg
        ? roles.includes(role)
        : role === roles.find((item) => movement.roles.includes(item));
}

function listSlotRules(emphasis, equipment) {
    const hasAnyOf = (items) => items.some((item) => equipment.includes(item));
    if (emphasis === 'bodyweight') return BODYWEIGHT_SLOTS;
    if (emphasis === 'heavy') return hasAnyOf(FREE_WEIGHTS) ? HEAVY_SLOTS : UNLOADED_HEAVY_SLOTS;
    return [hasAnyOf(MACHINES) ? RUN_OR_MACHINE : MAIN_CARDIO, ...LATER_CARDIO_SLOTS];
}

/** Returns a workout's slots in order, each with a `timeShare` and weighted `candidates`. */
export default function getSlots(emphasis, equipment) {
    const candidates = listExercises(equipment)
        .map((exercise) => ({ exercise, weight: getSamplingWeight(exercise, equipment.length) }))
        .filter(({ weight }) => weight > 0);
    return listSlotRules(emphasis, equipment).map((slot) => ({
        timeShare: slot.timeShare,
        candidates: candidates.filter(({ exercise }) => fitsSlot(exercise, slot)),
    }));
}
