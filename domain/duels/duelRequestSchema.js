import * as z from 'zod';
import * as limits from '../limits.js';
import workoutSchema from '../workouts/workoutSchema.js';

const DEADLINE_MESSAGE = 'A duel stays open for 1 hour to 30 days.';
const ATHLETES_MESSAGE = `Choose ${limits.MIN_EXPECTED_ATHLETES} to ${limits.MAX_PARTICIPANT_COUNT} athletes.`;

/** Validates the createDuel request. Requests with one `requestId` create one duel. */
const duelRequestSchema = z.object({
    requestId: z.string().regex(/^[\w-]{16,64}$/),
    workout: workoutSchema,
    deadlineHours: z
        .int()
        .min(limits.MIN_DEADLINE_HOURS, DEADLINE_MESSAGE)
        .max(limits.MAX_DEADLINE_HOURS, DEADLINE_MESSAGE)
        .default(limits.DEFAULT_DEADLINE_HOURS),
    expectedAthletes: z
        .int()
        .min(limits.MIN_EXPECTED_ATHLETES, ATHLETES_MESSAGE)
        .max(limits.MAX_PARTICIPANT_COUNT, ATHLETES_MESSAGE)
        .default(limits.MIN_EXPECTED_ATHLETES),
});

export default duelRequestSchema;
