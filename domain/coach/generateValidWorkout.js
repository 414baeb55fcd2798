import workoutSchema from '../workouts/workoutSchema.js';
import findMovement from './catalogue/findMovement.js';
import getAvailableEquipment from './getAvailableEquipment.js';
import planWorkout from './planWorkout.js';

const MAX_ATTEMPT_COUNT = 2;

function matchesRequest(workout, { equipment, format, durationSec }) {
    const available = getAvailableEquipment(equipment);
    const isAvailable = (item) => available.includes(item);
    return (
        workout.format === format &&
        workout.durationSec === durationSec &&
        getAvailableEquipment(workout.equipment).every(isAvailable) &&
        // The catalogue decides what a line needs, so an unknown movement is rejected too.
        workout.lines.every((line) => findMovement(line)?.equipment.every(isAvailable))
    );
}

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
