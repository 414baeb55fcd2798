import getUnitEffort from '../pace/getUnitEffort.js';

// Limits on lifts, in maximal unbroken sets at the prescribed load.
const LIFT_LIMITS_BY_ROLE = {
    light: { minSets: 0.35, maxSets: 1, totalSets: 7 },
    heavy: { minSets: 0.3, maxSets: 0.75, totalSets: 5 },
};

/** Returns an exercise's `min` and `max` for one round and its `maxTotal` for the workout. */
export default function getVolumeLimits({ movement, role, loadKg }) {
    const [min, max] = movement.range;
    const limits = LIFT_LIMITS_BY_ROLE[role];
    if (!limits || movement.unit !== 'reps') return { min, max, maxTotal: movement.maxTotal };

    const maxSet = 1 / getUnitEffort(movement, loadKg).fatigueCost;
    return {
        min: Math.max(min, Math.min(limits.minSets * maxSet, 10)),
        max: Math.min(max, limits.maxSets * maxSet),
        maxTotal: Math.min(movement.maxTotal, limits.totalSets * maxSet),
    };
}
