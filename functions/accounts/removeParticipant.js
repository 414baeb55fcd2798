import { FieldValue } from 'firebase-admin/firestore';
import isDuelFinal from '../../domain/closing/isDuelFinal.js';
import closeDuelIfComplete from '../closing/closeDuelIfComplete.js';
import { database, getDuelRef, readSnapshot } from '../database.js';
import DUEL_COLLECTION_IDS from '../duels/duelCollectionIds.js';
import updateIsFull from '../duels/updateIsFull.js';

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

async function removeReferences(transaction, duelRef, profileId) {
    const snapshots = await transaction.getAll(
        duelRef,
        duelRef.collection('participants').doc(profileId),
    );
    const [duel, participant] = snapshots.map(readSnapshot);
    const heartbeats = await transaction.get(
        duelRef.collection('heartbeats').where('disconnectedIds', 'array-contains', profileId),
    );

    for (const collectionId of DUEL_COLLECTION_IDS) {
        transaction.delete(duelRef.collection(collectionId).doc(profileId));
    }
    for (const { ref } of heartbeats.docs) {
        transaction.update(ref, { disconnectedIds: FieldValue.arrayRemove(profileId) });
    }
    if (duel?.status === 'closed' && participant?.finalRank) {
        writeFormerAthlete(transaction, duel, participant.finalRank);
    }
    if (duel?.winnerId === profileId) transaction.update(duelRef, { winnerId: null });
    return duel;
}

/** Removes every reference to `profileId` from a duel that someone else hosts. */
export default async function removeParticipant({ shareCode, profileId, now }) {
    const duel = await database.runTransaction((transaction) =>
        removeReferences(transaction, getDuelRef(shareCode), profileId),
    );
    if (isDuelFinal(duel)) return;

    if (duel.isFull) await updateIsFull(shareCode);
    // The removed athlete may have been the last one awaited.
    await closeDuelIfComplete(shareCode, now);
}
