import countLineReps from '../workouts/countLineReps.js';
import countRoundReps from '../workouts/countRoundReps.js';

/** Splits a For Time `totalReps` into the zero-based round in progress and the reps done in it. */
export function splitTotalReps(workout, totalReps) {
    let roundIndex = 0;
    let roundReps = totalReps;
    while (roundIndex < workout.rounds - 1 && roundReps >= countRoundReps(workout, roundIndex)) {
        roundReps -= countRoundReps(workout, roundIndex);
        roundIndex += 1;
    }
    return { roundIndex, roundReps };
}

/** Distributes `roundReps` over a round's `lines`, in order. `isCurrent` marks where they run out. */
export function distributeReps(lines, roundReps) {
    let nextStartReps = 0;
    return lines.map((line) => {
        const startReps = nextStartReps;
        const lineReps = countLineReps(line);
        nextStartReps += lineReps;
        return {
            line,
            startReps,
            lineReps,
            doneReps: Math.min(Math.max(roundReps - startReps, 0), lineReps),
            isCurrent: roundReps >= startReps && roundReps < nextStartReps,
        };
    });
}
