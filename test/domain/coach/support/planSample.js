import findMovement from '../../../../domain/coach/catalogue/findMovement.js';
import planWorkout from '../../../../domain/coach/planWorkout.js';
import predictResult from '../../../../domain/coach/predictResult.js';
import {
    EMPHASES,
    EQUIPMENT,
    FORMATS,
    NO_EQUIPMENT,
} from '../../../../domain/workouts/constants.js';
import getRepsPerRound from '../../../../domain/workouts/repsPerRound.js';
import createRandom from './createRandom.js';

function buildRequest(index, random) {
    // Squaring favours small sets of equipment, which are the hardest to plan for.
    const itemProbability = random() ** 2;
    return {
        equipment: EQUIPMENT.filter((item) => item !== NO_EQUIPMENT && random() < itemProbability),
        emphasis: EMPHASES[index % EMPHASES.length],
        format: FORMATS[index % FORMATS.length],
        durationSec: (5 + (Math.floor(index / 6) % 36)) * 60,
    };
}

/** Plans `count` seeded requests that cycle through every emphasis, format and duration. */
export default function planSample(count) {
    const random = createRandom(7);
    return Array.from({ length: count }, (_, index) => {
        const request = buildRequest(index, random);
        const workout = planWorkout(request, random);
        const { timeSec, totalReps } = predictResult(workout);
        return {
            request,
            workout,
            timeSec,
            roundCount: workout.rounds ?? totalReps / getRepsPerRound(workout),
            lines: workout.lines.map((line) => ({ ...line, movement: findMovement(line) })),
        };
    });
}
