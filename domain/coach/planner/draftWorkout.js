import { AMRAP } from '../../workouts/constants.js';
import { convertClockToWorkSec } from '../pace/endurance.js';
import { pickItem, pickNumber } from './sampling.js';
import selectExercises from './selectExercises.js';

const TARGET_CAP_SHARE = [0.66, 0.8];

/** Returns a random workout of one `structure`, which may have faults, or null if none results. */
export default function draftWorkout({ format, durationSec }, structure, slots, random) {
    const targetSec = durationSec * (format === AMRAP ? 1 : pickNumber(TARGET_CAP_SHARE, random));
    const workSec = convertClockToWorkSec(targetSec);
    const minCount = pickItem(structure.exerciseCounts, random);
    const exercises = selectExercises(slots, minCount, workSec, random);
    const work = structure.build(exercises, workSec, random);
    if (!work) return null;
    return {
        ...work,
        format,
        durationSec,
        structureName: structure.name,
        mainExercise: exercises[0],
    };
}
