import countRoundReps from './countRoundReps.js';

/** Returns the rep count of one round; with per-round quantities, that of the first round. */
export default function getRepsPerRound(workout) {
    return countRoundReps(workout, 0);
}
