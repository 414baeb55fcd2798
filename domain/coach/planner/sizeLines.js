import convertQuantity from '../pace/convertQuantity.js';
import getUnitEffort from '../pace/getUnitEffort.js';
import paceParameters from '../pace/paceParameters.js';
import getVolumeLimits from './getVolumeLimits.js';

const QUANTITIES_BY_UNIT = {
    reps: [3, 5, 6, 7, 8, 9, 10, 12, 15, 20, 25, 30, 40, 50, 100],
    cal: [10, 12, 15, 20, 25, 30, 40, 50],
    m: [50, 100, 200, 400, 600, 800, 1000, 1600],
    sec: [20, 30, 45, 60],
};
const ERG_DISTANCES = [250, 500, 750, 1000];
const ERGS_WITH_DISTANCE = ['Row', 'Ski erg'];
const TYPICAL_FATIGUE = 0.6;

function listAmounts(exercise, rangeFactor) {
    const { movement } = exercise;
    const { min, max, maxTotal } = getVolumeLimits(exercise);
    const distances = ERGS_WITH_DISTANCE.includes(movement.name) ? ERG_DISTANCES : [];
    return [
        ...QUANTITIES_BY_UNIT[movement.unit].map((quantity) => ({ quantity, unit: movement.unit })),
        ...distances.map((quantity) => ({ quantity, unit: 'm' })),
    ]
        .map(({ quantity, unit }) => ({
            quantity,
            unit,
            size: convertQuantity({ movement, quantity, unit }),
        }))
        .filter(({ size }) => size >= min && size <= Math.min(max * rangeFactor, maxTotal))
        .filter(({ quantity }) => !movement.isAlternating || quantity % 2 === 0);
}

function sizeLine(exercise, workSec, rangeFactor) {
    const { moveSec, fatigueCost } = getUnitEffort(exercise.movement, exercise.loadKg);
    const idealSize = workSec / (moveSec + paceParameters.restSec * fatigueCost * TYPICAL_FATIGUE);
    const getError = ({ size }) => Math.abs(size - idealSize);
    const { quantity, unit } = listAmounts(exercise, rangeFactor).reduce((best, amount) =>
        getError(amount) < getError(best) ? amount : best,
    );
    return { ...exercise, quantity, unit, quantities: null };
}

/**
 * Turns `exercises` into lines that take about `workSec` together, divided by each `timeShare`,
 * in quantities that coaches use. `rangeFactor` extends the usual range for lines done only once.
 */
export default function sizeLines(exercises, workSec, rangeFactor = 1) {
    const totalShare = exercises.reduce((sum, { timeShare }) => sum + timeShare, 0);
    return exercises.map((exercise) =>
        sizeLine(exercise, (workSec * exercise.timeShare) / totalShare, rangeFactor),
    );
}
