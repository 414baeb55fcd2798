import countRoundReps from './countRoundReps.js';

/** Returns the rep count of the first `roundCount` rounds; by default, a whole For Time workout. */
export default function countTotalReps(workout, roundCount = workout.rounds ?? 1) {
    let totalReps = 0;
    for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
        totalReps += countRoundReps(workout, roundIndex);
    }
    return totalReps;
}
