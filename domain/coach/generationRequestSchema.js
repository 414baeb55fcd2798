import * as z from 'zod';
import { MAX_COACH_DURATION_MIN, MIN_COACH_DURATION_MIN } from '../limits.js';
import { EMPHASES, EQUIPMENT, FORMATS } from '../workouts/constants.js';

const EQUIPMENT_MESSAGE = 'Choose equipment from the list.';
const DURATION_MESSAGE = `Choose ${MIN_COACH_DURATION_MIN} to ${MAX_COACH_DURATION_MIN} minutes.`;

const generationRequestSchema = z.object(
    {
        equipment: z
            .array(z.enum(EQUIPMENT, EQUIPMENT_MESSAGE), EQUIPMENT_MESSAGE)
            .max(EQUIPMENT.length, EQUIPMENT_MESSAGE),
        emphasis: z.enum(EMPHASES, 'Choose cardio, heavy or bodyweight.'),
        format: z.enum(FORMATS, 'Choose AMRAP or For Time.'),
        durationSec: z
            .int(DURATION_MESSAGE)
            .min(MIN_COACH_DURATION_MIN * 60, DURATION_MESSAGE)
            .max(MAX_COACH_DURATION_MIN * 60, DURATION_MESSAGE),
    },
    'Choose equipment, an emphasis, a format and a duration.',
);

export default generationRequestSchema;
