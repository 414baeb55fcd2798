import { addEntries, createAthlete, createHostedDuel } from '../../dev/sampleData/createRecords.js';
import { randomUUID } from 'node:crypto';
import { createAmrapResult } from '../../domain/scores/scoreResult.js';
import closeDuel from '../../functions/closing/closeDuel.js';
import { getDuelRef, getProfileRef, readSnapshot } from '../../functions/database.js';
import { buildAmrapWorkout } from './fixtures.js';

// Data in the running emulators for browser tests and benchmarks. Every record is unique, so
// tests can run in parallel and be repeated without a reset.

/** Returns unused sign-up details whose name starts with `namePrefix`. */
export function createCredentials(namePrefix) {
    const id = randomUUID();
    return {
        name: `${namePrefix} ${id.slice(0, 5)}`,
        email: `${id}@example.com`,
        password: 'correct horse',
    };
}

/** Notifications start off, so that their banners do not cover the controls under test. */
export async function createTestAthlete(namePrefix, profileFields = {}) {
    const athlete = await createAthlete(createCredentials(namePrefix));
    await getProfileRef(athlete.profileId).update({ notifyEnabled: false, ...profileFields });
    return athlete;
}

/** Creates a duel that expects more athletes than it has, so that scores do not close it. */
export async function createTestDuel({ host, entries = [], ...request } = {}) {
    const duelHost = host ?? (await createTestAthlete('Mika'));
    const duel = await createHostedDuel(duelHost, {
        workout: buildAmrapWorkout(),
        expectedAthletes: 500,
        ...request,
    });
    await addEntries(duel, entries);
    return { ...duel, host: duelHost, path: `/d/${duel.shareCode}` };
}

/** Returns a participant who has no account, for filling a leaderboard. */
export function buildRival(name) {
    return { profileId: randomUUID().replaceAll('-', ''), name };
}

/** Returns `count` AMRAP entries, best first. */
export function buildRivalEntries(count) {
    return Array.from({ length: count }, (_, index) => ({
        athlete: buildRival(`Athlete ${index + 1}`),
        result: createAmrapResult(count - index, 0),
    }));
}

export async function readDuelDocuments(duel, collectionId) {
    const { docs } = await getDuelRef(duel.id).collection(collectionId).get();
    return docs.map(readSnapshot);
}

export function updateStoredDuel(duel, fields) {
    return getDuelRef(duel.id).update(fields);
}

/** Moves the deadline of `duel` into the past, without closing it. */
export function expireDuel(duel) {
    return updateStoredDuel(duel, { deadline: new Date(Date.now() - 1) });
}

export async function closeAtDeadline(duel) {
    await expireDuel(duel);
    await closeDuel(duel.id, Date.now());
}
