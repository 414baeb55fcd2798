import { KG_PER_LB } from './constants.js';

// Conventional [kg, lb] equivalents where arithmetic rounding gives a different figure.
const CONVENTIONAL_EQUIVALENTS = [
    [6, 14],
    [20, 45],
    [22.5, 50],
    [29, 65],
    [32, 70],
    [57, 125],
    [61, 135],
    [70, 155],
    [125, 275],
];
// 35 lb is a 16 kg kettlebell, but 15 kg as the lighter dumbbell of the 50/35 lb pair.
const DUMBBELL_PAIR = { kg: [22.5, 15], lb: [50, 35] };
const UNIT_INDEX = { kg: 0, lb: 1 };

const roundToStep = (value, stepsPerUnit) => Math.round(value * stepsPerUnit) / stepsPerUnit;

/** Returns `loadKg` in `unit` to two decimals, which restores the figure the author typed. */
export function getExactLoad(loadKg, unit) {
    return roundToStep(unit === 'lb' ? loadKg / KG_PER_LB : loadKg, 100);
}

function getConventionalLoad(loadKg, authorUnit, displayUnit) {
    const typedLoad = getExactLoad(loadKg, authorUnit);
    const equivalent = CONVENTIONAL_EQUIVALENTS.find(
        (pair) => pair[UNIT_INDEX[authorUnit]] === typedLoad,
    );
    if (equivalent) return equivalent[UNIT_INDEX[displayUnit]];

    const exactLoad = getExactLoad(loadKg, displayUnit);
    return exactLoad < 5 ? Math.max(roundToStep(exactLoad, 2), 0.5) : Math.round(exactLoad);
}

/** Returns a line's zero, one or two loads as numbers in `displayUnit`. */
export function getDisplayLoads({ loadKg, altLoadKg }, authorUnit, displayUnit) {
    const loadsKg = [loadKg, altLoadKg].filter(Boolean);
    const typedLoads = loadsKg.map((value) => getExactLoad(value, authorUnit));
    if (authorUnit === displayUnit) return typedLoads;
    if (typedLoads.join() === DUMBBELL_PAIR[authorUnit].join()) return DUMBBELL_PAIR[displayUnit];
    return loadsKg.map((value) => getConventionalLoad(value, authorUnit, displayUnit));
}

/**
 * Returns the loads of `line`, typed in `typedUnit`, as the figures that gyms use in `unit`. They
 * stay exact if readers of `typedUnit` would otherwise see a figure that was not typed.
 */
export function roundLoadsToUnit({ loadKg, altLoadKg }, typedUnit, unit) {
    const exactLoads = { loadKg, altLoadKg };
    if (typedUnit === unit || !loadKg) return exactLoads;

    const [roundedKg, roundedAltKg = null] = getDisplayLoads(exactLoads, typedUnit, unit).map(
        (load) => (unit === 'lb' ? load * KG_PER_LB : load),
    );
    const roundedLoads = { loadKg: roundedKg, altLoadKg: roundedAltKg };
    const typedText = getDisplayLoads(exactLoads, typedUnit, typedUnit).join();
    return getDisplayLoads(roundedLoads, unit, typedUnit).join() === typedText
        ? roundedLoads
        : exactLoads;
}
