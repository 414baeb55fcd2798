import paceParameters from './paceParameters.js';

const BODY_MASS_KG = 84;
const EPLEY_REPS = 30;
// A load above the one-rep maximum is made once in several attempts.
const MIN_REP_MAX = 0.5;
// Moving a load this far is as tiring as lifting it once.
const CARRY_METRES_PER_LIFT = 10;

function getLiftEffort({ paceSec, maxSet, oneRepMaxKg, unit }, loadKg) {
    const intensity = loadKg / oneRepMaxKg;
    const repMax = Math.max(1 + EPLEY_REPS * (1 / intensity - 1), MIN_REP_MAX);
    const loadedMaxSet = unit === 'm' ? repMax * CARRY_METRES_PER_LIFT : repMax;
    return {
        moveSec: paceSec * (1 + paceParameters.loadSlowdown * intensity ** 2),
        fatigueCost: 1 / maxSet + 1 / loadedMaxSet,
    };
}

function getBodyweightEffort({ paceSec, maxSet }, loadKg) {
    const massRatio = 1 + loadKg / BODY_MASS_KG;
    return { moveSec: paceSec * massRatio, fatigueCost: massRatio ** 2 / maxSet };
}

/**
 * Returns the effort of one `movement.unit` at `loadKg`, by default the standard load: `moveSec`
 * of motion, and `fatigueCost` as a fraction of a maximal unbroken set.
 */
export default function getUnitEffort(movement, loadKg) {
    return movement.oneRepMaxKg
        ? getLiftEffort(movement, loadKg || movement.standardKg)
        : getBodyweightEffort(movement, loadKg || 0);
}
