/**
 * @typedef {object} Movement
 * @property {string} name As a workout card prints it.
 * @property {string[]} aliases Other names. Plurals, word order and "KB" or "DB" need no alias.
 * @property {string} family Shared by the variants of one movement.
 * @property {string[]} equipment All that it needs, including gear that has no chip.
 * @property {string[]} patterns The limiting pattern first.
 * @property {'basic'|'intermediate'|'elite'} skill
 * @property {string} unit The unit of `paceSec`, `maxSet`, `range` and `maxTotal`.
 * @property {number} metresPerRep Converts between metres and reps or calories.
 * @property {number} paceSec Seconds per unit for a fresh median athlete with no load.
 * @property {number} maxSet That athlete's largest unbroken set with no load.
 * @property {?number} oneRepMaxKg That athlete's maximum, per implement.
 * @property {?number} standardKg The heavier load of the usual pair.
 * @property {number[]} lightKg Loads that the planner prescribes for conditioning.
 * @property {number[]} heavyKg Loads that the planner prescribes for strength.
 * @property {string[]} roles Planner slots that the movement fills without a load.
 * @property {boolean} isAlternating Whether reps are split between two sides.
 * @property {[number, number]} range The usual quantities in one round.
 * @property {number} maxTotal The ceiling on its volume in one workout.
 * @property {number} frequency How often coaches program it, from 1 to 10.
 * @property {?string} standard A sentence for the workout's note.
 * @property {?string} loadedName The movement that this name means on a line with a load.
 */
const DEFAULTS = {
    aliases: [],
    equipment: [],
    skill: 'basic',
    unit: 'reps',
    metresPerRep: 1,
    maxSet: 80,
    oneRepMaxKg: null,
    standardKg: null,
    lightKg: [],
    heavyKg: [],
    roles: [],
    isAlternating: false,
    range: [5, 15],
    maxTotal: 100,
    frequency: 1,
    standard: null,
    loadedName: null,
};

/** Returns a complete Movement for each of `entries`, which override `sharedFields`. */
export default function defineMovements(sharedFields, entries) {
    return entries.map((entry) => ({ ...DEFAULTS, family: entry.name, ...sharedFields, ...entry }));
}
