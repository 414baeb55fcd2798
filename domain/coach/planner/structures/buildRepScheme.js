import estimateWorkSec from '../estimateWorkSec.js';
import { pickItem } from '../sampling.js';
import rotateLines from './rotateLines.js';
import sizeRound from './sizeRound.js';

// 21-15-9 is listed twice because coaches use it most.
const REP_SCHEMES = [
    [21, 15, 9],
    [21, 15, 9],
    [15, 10, 5],
    [20, 15, 10],
    [12, 9, 6, 3],
    [15, 12, 9],
    [12, 9, 6],
    [9, 7, 5],
    [30, 20, 10],
    [20, 15, 10, 5],
    [12, 10, 8, 6],
    [15, 12, 9, 6, 3],
    [25, 20, 15, 10, 5],
    [40, 30, 20, 10],
    [30, 25, 20, 15, 10],
    [50, 40, 30, 20, 10],
    [21, 18, 15, 12, 9, 6, 3],
    [10, 9, 8, 7, 6, 5, 4, 3, 2, 1],
];
// The opening set may exceed the usual maximum, since the later ones are smaller.
const FIRST_SET_MAX_FACTOR = 1.5;
// Fewer calories than this take less time than getting on the machine.
const MIN_CALORIES = 5;
const TIME_TOLERANCE = 0.15;

/** Distances, holds and rope skips keep one quantity in every round. */
function isConstant({ unit, family }) {
    return unit === 'm' || unit === 'sec' || family === 'jump rope';
}

function canFollowScheme({ movement, limits }, quantities) {
    return (
        quantities[0] <= limits.max * FIRST_SET_MAX_FACTOR &&
        quantities[1] >= limits.min &&
        (movement.unit !== 'cal' || Math.min(...quantities) >= MIN_CALORIES) &&
        (!movement.isAlternating || quantities.every((quantity) => quantity % 2 === 0))
    );
}

function applyScheme(exercises, quantities, workSec, random) {
    const rounds = quantities.length;
    const lines = sizeRound(exercises, rounds, workSec, random).map((line) =>
        isConstant(line.movement)
            ? line
            : { ...line, quantity: quantities[0], quantities, unit: line.movement.unit },
    );
    return { rounds, lines };
}

/** Builds descending rounds such as 21-15-9; returns null if no scheme fits `exercises`. */
export default function buildRepScheme(exercises, workSec, random) {
    const descending = exercises.filter(({ movement }) => !isConstant(movement));
    if (descending.length === 0) return null;

    const drafts = REP_SCHEMES.filter((quantities) =>
        descending.every((exercise) => canFollowScheme(exercise, quantities)),
    )
        .map((quantities) => applyScheme(exercises, quantities, workSec, random))
        .filter(
            ({ rounds, lines }) =>
                Math.abs(estimateWorkSec(lines, rounds) / workSec - 1) <= TIME_TOLERANCE,
        );
    if (drafts.length === 0) return null;

    const { rounds, lines } = pickItem(drafts, random);
    return { rounds, lines: rotateLines(lines, random) };
}
