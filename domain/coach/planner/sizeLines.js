import convertQuantity from '../pace/convertQuantity.js';
import sumBy from './sumBy.js';

const QUANTITIES_BY_UNIT = {
    cal: [8, 10, 12, 15, 20, 25, 30, 40, 50],
    m: [50, 100, 200, 300, 400, 600, 800, 1000, 1600],
    sec: [20, 30, 45, 60],
};
const JUMP_ROPE_COUNTS = [20, 25, 30, 40, 50, 60, 100, 150, 200];
const ERG_DISTANCES = [200, 250, 300, 500, 750, 1000];
// Bike models disagree on distance, so a bike is prescribed in calories only.
const ERGS_WITH_DISTANCE = ['rower', 'ski erg'];

function listQuantities({ unit, family, isAlternating }, repCounts) {
    if (family === 'jump rope') return JUMP_ROPE_COUNTS;
    if (unit !== 'reps') return QUANTITIES_BY_UNIT[unit];
    return repCounts.filter((count) => !isAlternating || count % 2 === 0);
}

function listAmounts(movement, repCounts) {
    const { unit, equipment } = movement;
    const quantities = listQuantities(movement, repCounts);
    const distances = ERGS_WITH_DISTANCE.includes(equipment[0]) ? ERG_DISTANCES : [];
    return [
        ...quantities.map((quantity) => ({ movement, quantity, unit })),
        ...distances.map((quantity) => ({ movement, quantity, unit: 'm' })),
    ];
}

/** Returns the amount nearest to `idealSize`, among those nearest to the range `min` to `max`. */
function findNearestAmount(amounts, idealSize, min, max) {
    const ranked = amounts.map((amount) => {
        const size = convertQuantity(amount);
        return {
            amount,
            rangeError: Math.max(min - size, size - max, 0),
            sizeError: Math.abs(size - idealSize),
        };
    });
    ranked.sort(
        (first, second) =>
            first.rangeError - second.rangeError || first.sizeError - second.sizeError,
    );
    return ranked[0].amount;
}

/**
 * Returns a line for each of `exercises`, so that together they take about `workSec`, divided by
 * `timeShare`. Each is performed `setCounts[index]` times. Reps come from `style.repCounts`, and
 * `style.maxFactor` scales the usual maximum of a set.
 */
export default function sizeLines(exercises, setCounts, workSec, style) {
    const entries = exercises.map((exercise, index) => {
        const { limits, unitSec, timeShare } = exercise;
        const setCount = setCounts[index];
        const max = Math.min(limits.max * style.maxFactor, limits.maxTotal / setCount);
        return { exercise, index, setCount, max, maxSecPerShare: (max * unitSec) / timeShare };
    });
    // The most constrained exercises go first, so that the others take the time that they leave.
    entries.sort((first, second) => first.maxSecPerShare - second.maxSecPerShare);

    const lines = [];
    let remainingSec = workSec;
    let remainingShare = sumBy(entries, ({ exercise, setCount }) => exercise.timeShare * setCount);
    for (const { exercise, index, setCount, max } of entries) {
        const { movement, limits, unitSec, timeShare } = exercise;
        const idealSize = (remainingSec * timeShare) / remainingShare / unitSec;
        const amount = findNearestAmount(
            listAmounts(movement, style.repCounts),
            idealSize,
            limits.min,
            Math.max(max, limits.min),
        );
        lines[index] = { ...exercise, ...amount, quantities: null };
        remainingSec -= convertQuantity(amount) * unitSec * setCount;
        remainingShare -= timeShare * setCount;
    }
    return lines;
}
