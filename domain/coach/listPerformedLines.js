import getRoundLines from '../workouts/getRoundLines.js';

/** Returns the lines of the first `roundCount` rounds, in the order in which they are performed. */
export default function listPerformedLines(workout, roundCount) {
    return Array.from({ length: roundCount }, (_, index) => getRoundLines(workout, index)).flat();
}
