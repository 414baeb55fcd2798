import * as logger from 'firebase-functions/logger';
import generateValidWorkout from '../../domain/coach/generateValidWorkout.js';
import generationRequestSchema from '../../domain/coach/generationRequestSchema.js';
import { getProfileId } from '../../domain/profiles/profileIds.js';
import countRemainingGenerations from '../../domain/quota/countRemainingGenerations.js';
import createUserError from '../callables/createUserError.js';
import parseRequest from '../callables/parseRequest.js';
import chargeGeneration from '../quota/chargeGeneration.js';

export default async function generateWorkout({ uid, data, now }) {
    const request = parseRequest(generationRequestSchema, data);

    // Generating before charging keeps a failed generation from counting toward the limit.
    const workout = generateValidWorkout(request, Math.random, {
        onFailure: (error) => logger.error('Workout planning failed.', error, request),
    });
    if (workout === null) throw createUserError('unavailable', 'Coach is busy, try again.');

    const profile = await chargeGeneration(getProfileId(uid), now);
    return { workout, remainingCount: countRemainingGenerations(profile, now) };
}
