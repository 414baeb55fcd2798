import { FieldValue } from 'firebase-admin/firestore';
import isDuelFinal from '../../domain/closing/isDuelFinal.js';
import { database, getDuelRef, getProfileRef, readSnapshot } from '../database.js';
import DUEL_COLLECTION_IDS from '../duels/duelCollectionIds.js';

// Keeps the rank occupied on a closed board, so that no other athlete moves up.
function writeFormerAthlete(transaction, duel, finalRank) {
    transaction.set(getDuelRef(duel.id).collection('participants').doc(`former-${finalRank}`), {
        profileId: null,
        name: null,
        joinedAt: duel.createdAt,
        active: false,
        badges: [],
        finalRank,
    });
}

async function removeFromHostHeartbeat(transaction, duel, profileId) {
    const heartbeatRef = getDuelRef(duel.id).collection('heartbeats').doc(duel.hostId);
    const heartbeat = readSnapshot(await transaction.get(heartbeatRef));
    if (heartbeat?.disconnectedIds.includes(profileId)) {
        transaction.update(heartbeatRef, { disconnectedIds: FieldValue.arrayRemove(profileId) });
    }
}

async function removeReferences(transaction, duelRef, profileId) {
    const snapshots = await transaction.getAll(
        duelRef,
        duelRef.collection('participants').doc(profileId),
    );
    const [duel, participant] = snapshots.map(readSnapshot);
    // A purged duel has no host and no heartbeats.
    if (duel?.hostId) await removeFromHostHeartbeat(transaction, duel, profileId);

    for (const collectionId of DUEL_COLLECTION_IDS) {
        transaction.delete(duelRef.collection(collectionId).doc(profileId));
    }
    if (duel?.status === 'closed' && participant?.finalRank) {
        writeFormerAthlete(transaction, duel, participant.finalRank);
    }
    if (duel?.winnerId === profileId) transaction.update(duelRef, { winnerId: null });
    if (!isDuelFinal(duel)) {
        transaction.set(getProfileRef(profileId).collection('leftDuels').doc(duel.id), {});
    }
}

/**
 * Removes every reference to `profileId` from a duel that someone else hosts. An active duel is
 * recorded in the profile's `leftDuels`, so that it is re-evaluated even after a crash.
 */
export default function removeParticipant(duelRef, profileId) {
    return database.runTransaction((transaction) =>
        removeReferences(transaction, duelRef, profileId),
    );
}
