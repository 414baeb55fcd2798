const CARDIO = ['cardio'];
const CONDITIONING = ['light', 'drill'];
const MIXED = ['light', 'drill', 'gymnastics'];
const HEAVY = ['heavy'];
const ACCESSORY = ['gymnastics', 'cardio'];
const STRENGTH = ['strength'];
const GYMNASTICS = ['gymnastics'];

const SLOTS_BY_EMPHASIS = {
    cardio: [
        CARDIO,
        CONDITIONING,
        MIXED,
        [...CARDIO, 'drill'],
        MIXED,
        MIXED,
        [...CARDIO, 'drill'],
        MIXED,
    ],
    heavy: [
        HEAVY,
        ACCESSORY,
        HEAVY,
        ACCESSORY,
        [...HEAVY, ...STRENGTH],
        ACCESSORY,
        STRENGTH,
        ACCESSORY,
    ],
    bodyweight: [
        GYMNASTICS,
        GYMNASTICS,
        ACCESSORY,
        GYMNASTICS,
        ACCESSORY,
        GYMNASTICS,
        GYMNASTICS,
        ACCESSORY,
    ],
};
const UNLOADED_HEAVY_SLOTS = [
    STRENGTH,
    STRENGTH,
    [...STRENGTH, ...CARDIO, 'light'],
    STRENGTH,
    STRENGTH,
    ACCESSORY,
    STRENGTH,
    STRENGTH,
];

/** Returns the roles that each line may have, in order. A workout of n lines uses the first n. */
export default function getSlots(emphasis, exercises) {
    const hasHeavyLift = exercises.some(({ role }) => role === 'heavy');
    return emphasis === 'heavy' && !hasHeavyLift
        ? UNLOADED_HEAVY_SLOTS
        : SLOTS_BY_EMPHASIS[emphasis];
}
