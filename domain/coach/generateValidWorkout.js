import workoutSchema from '../workouts/workoutSchema.js';
import matchesRequest from './matchesRequest.js';
import planWorkout from './planWorkout.js';

const MAX_ATTEMPT_COUNT = 2;

/** Returns a validated workout from `plan`, or null if its retry fails too. `onFailure` gets each cause. */
export default function generateValidWorkout(request, random, { plan = planWorkout, onFailure }) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
        try {
            const workout = workoutSchema.parse(plan(request, random));
            if (matchesRequest(workout, request)) return workout;
            onFailure(
                new Error('The workout differs from the requested format, duration or equipment.'),
            );
        } catch (error) {
            onFailure(error);
        }
    }
    return null;
}
