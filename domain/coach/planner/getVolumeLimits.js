import getUnitEffort from '../pace/getUnitEffort.js';

// Limits on lifts, in maximal unbroken sets at the prescribed load.
const SET_LIMITS_BY_ROLE = {
    light: { min: 0.22, max: 0.9, maxTotal: 7 },
    heavy: { min: 0.25, max: 0.7, maxTotal: 4.5 },
};

/** Returns the `min` and `max` quantity of one round, and the `maxTotal` of the workout. */
export default function getVolumeLimits(movement, role, loadKg) {
    const [min, max] = movement.range;
    if (!loadKg || movement.unit !== 'reps') return { min, max, maxTotal: movement.maxTotal };

    const setLimits = SET_LIMITS_BY_ROLE[role];
    const maxSet = 1 / getUnitEffort(movement, loadKg).fatigueCost;
    return {
        min: Math.max(min, Math.round(setLimits.min * maxSet)),
        max: Math.min(max, Math.round(setLimits.max * maxSet)),
        maxTotal: Math.min(movement.maxTotal, Math.round(setLimits.maxTotal * maxSet)),
    };
}
