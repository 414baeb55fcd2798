import * as z from 'zod';
import generateValidWorkout from '../../domain/coach/generateValidWorkout.js';
import generationRequestSchema from '../../domain/coach/generationRequestSchema.js';
import { MAX_GENERATIONS_PER_DAY } from '../../domain/limits.js';
import { getProfileId } from '../../domain/profiles/profileIds.js';
import createUserError from '../callables/createUserError.js';
import parseRequest from '../callables/parseRequest.js';
import chargeGeneration from '../quota/chargeGeneration.js';

// The hint only affects speed, so a missing or malformed one is not an error.
const usedCountHintSchema = z.int().min(0).catch(0);

export default async function generateWorkout({ uid, data, now }) {
    const request = parseRequest(generationRequestSchema, data);

    // Generating before charging keeps a failed generation from counting toward the limit.
    const workout = generateValidWorkout(request, Math.random);
    if (workout === null) throw createUserError('unavailable', 'Coach is busy, try again.');

    const usedCount = await chargeGeneration({
        profileId: getProfileId(uid),
        usedCountHint: usedCountHintSchema.parse(data.usedCountHint),
        now,
    });
    return { workout, remainingCount: MAX_GENERATIONS_PER_DAY - usedCount };
}
