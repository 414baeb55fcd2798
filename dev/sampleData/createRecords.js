import '../runner/environment.js';
import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import createParticipant from '../../domain/duels/createParticipant.js';
import getSortKey from '../../domain/scores/getSortKey.js';
import { adminApp, database, getDuelRef } from '../../functions/database.js';
import createDuel from '../../functions/duels/createDuel.js';
import readDuel from '../../functions/duels/readDuel.js';
import createProfile from '../../functions/profiles/createProfile.js';

// Writes emulator data for the sample set, the tests and the benchmarks.

export async function createAthlete({ name, email, password }) {
    const { uid } = await getAuth(adminApp).createUser({ email, password });
    const { profileId } = await createProfile({
        uid,
        data: { displayName: name, utcOffsetMin: 0 },
        now: Date.now(),
    });
    return { uid, profileId, name, email, password };
}

export async function createHostedDuel(host, request, now = Date.now()) {
    const { shareCode } = await createDuel({
        uid: host.uid,
        data: { requestId: randomUUID(), ...request },
        now,
    });
    return readDuel(shareCode);
}

function writeScore(
    batch,
    duel,
    { athlete: { profileId }, result, note = null, splitsSec = [], submittedAt = Date.now() },
) {
    const duelRef = getDuelRef(duel.id);
    batch.set(duelRef.collection('scoreDetails').doc(profileId), { profileId, note, splitsSec });
    batch.set(duelRef.collection('scores').doc(profileId), {
        id: profileId,
        duelId: duel.id,
        profileId,
        ...result,
        sortKey: getSortKey(duel.workout, result),
        submittedAt: new Date(submittedAt),
        mode: 'solo',
        submissionId: randomUUID(),
        replacesSubmissionId: null,
    });
}

/** Joins each entry's `athlete` to `duel`, and posts its score if it has a `result`. */
export async function addEntries(duel, entries) {
    const batch = database.batch();
    for (const entry of entries) {
        const { profileId, name } = entry.athlete;
        if (profileId !== duel.hostId) {
            const participant = createParticipant({ id: profileId, displayName: name }, new Date());
            batch.set(getDuelRef(duel.id).collection('participants').doc(profileId), participant);
        }
        if (entry.result) writeScore(batch, duel, entry);
    }
    await batch.commit();
}
