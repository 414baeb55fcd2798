import { METRES_PER_REP } from './constants.js';

/** A rep or calorie counts 1, each started 10 m counts 1, and a completed hold counts 1. */
export default function countLineReps({ quantity, unit }) {
    if (unit === 'm') return Math.ceil(quantity / METRES_PER_REP);
    if (unit === 'sec') return Math.min(quantity, 1);
    return quantity;
}
