import { randomBytes } from 'node:crypto';
import { createShareCode, SHARE_CODE_LENGTH } from '../../../domain/duels/shareCode.js';
import { createFinishedResult } from '../../../domain/scores/scoreResult.js';
import { DAY_MS } from '../../../domain/time/units.js';
import { database, readSnapshot } from '../../../functions/database.js';
import {
    buildDuel,
    buildForTimeWorkout,
    buildParticipant,
    buildProfile,
    buildScore,
} from '../../support/fixtures.js';
import toStoredFields from './toStoredFields.js';

// Midday in UTC, so that a score earns the night badge only where a test arranges it.
export const NOW = Date.parse('2027-03-10T12:00:00Z');

export async function readDocument(path) {
    return readSnapshot(await database.doc(path).get());
}

export async function readCollection(path) {
    return (await database.collection(path).get()).docs.map(readSnapshot);
}

/** Stores `entries`, which are `[path, fields]` pairs, in one commit. */
export async function seedDocuments(entries) {
    const batch = database.batch();
    for (const [path, fields] of entries) batch.set(database.doc(path), toStoredFields(fields));
    await batch.commit();
}

export function updateDocument(path, fields) {
    return database.doc(path).update(toStoredFields(fields));
}

/** Stores a profile that accepts notifications for each of `profileIds`. */
export function seedProfiles(profileIds) {
    return seedDocuments(
        profileIds.map((id) => [
            `profiles/${id}`,
            buildProfile({ id, displayName: id, pushToken: 'token' }),
        ]),
    );
}

/** Stores a For Time duel with a 600 s cap. The first of `profileIds` is its host. */
export async function seedDuel(profileIds, overrides = {}) {
    const duel = buildDuel({
        shareCode: createShareCode(randomBytes(SHARE_CODE_LENGTH)),
        workout: buildForTimeWorkout(),
        hostId: profileIds[0],
        hostName: profileIds[0],
        createdAt: NOW - DAY_MS,
        deadline: NOW + 5 * DAY_MS,
        ...overrides,
    });
    const path = `duels/${duel.id}`;
    await seedDocuments([
        [path, duel],
        [`workouts/${duel.workoutId}`, { ...duel.workout, ownerId: duel.hostId }],
        ...profileIds.map((profileId) => [
            `${path}/participants/${profileId}`,
            buildParticipant({ profileId }),
        ]),
    ]);
    return { ...duel, path };
}

/** Returns the `[path, fields]` of a score that finished in `timeSec`, unless `result` is given. */
export function buildScoreEntry(duel, profileId, { timeSec = 550, ...overrides } = {}) {
    const result = createFinishedResult(timeSec);
    const score = buildScore({ duel, profileId, result, submittedAt: NOW, ...overrides });
    return [`${duel.path}/scores/${profileId}`, score];
}

/** Stores one finish time per profile id. */
export function seedScores(duel, timeSecByProfileId) {
    return seedDocuments(
        Object.entries(timeSecByProfileId).map(([profileId, timeSec]) =>
            buildScoreEntry(duel, profileId, { timeSec }),
        ),
    );
}
