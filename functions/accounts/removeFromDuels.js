import { FieldValue } from 'firebase-admin/firestore';
import isDuelFinal from '../../domain/closing/isDuelFinal.js';
import { database, getDuelRef, getProfileRef } from '../database.js';
import deleteParticipantDocuments from '../duels/deleteParticipantDocuments.js';
import readDocuments from '../firestore/readDocuments.js';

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

function recordRemoval(transaction, duel, participant) {
    const { profileId, finalRank } = participant;
    const duelRef = getDuelRef(duel.shareCode);
    if (duel.status === 'closed' && finalRank) writeFormerAthlete(transaction, duel, finalRank);
    if (duel.winnerId === profileId) transaction.update(duelRef, { winnerId: null });
    if (!isDuelFinal(duel)) {
        transaction.set(getProfileRef(profileId).collection('leftDuels').doc(duel.id), {});
    }
}

async function removeFromHostHeartbeats(transaction, duels, profileId) {
    // A purged duel has no host and no heartbeats.
    const heartbeatRefs = duels
        .filter((duel) => duel?.hostId)
        .map((duel) => getDuelRef(duel.id).collection('heartbeats').doc(duel.hostId));
    const heartbeats = await readDocuments(heartbeatRefs, transaction);
    for (const [index, heartbeatRef] of heartbeatRefs.entries()) {
        if (heartbeats[index]?.disconnectedIds.includes(profileId)) {
            transaction.update(heartbeatRef, {
                disconnectedIds: FieldValue.arrayRemove(profileId),
            });
        }
    }
}

/**
 * Removes every reference to `profileId` from `duelRefs`, which other athletes host. An active duel
 * is recorded in the profile's `leftDuels`, so that it is re-evaluated even after a crash.
 */
export default function removeFromDuels(duelRefs, profileId) {
    const participantRefs = duelRefs.map((ref) => ref.collection('participants').doc(profileId));
    return database.runTransaction(async (transaction) => {
        // Duels are locked first, in the same order as in closeDuel.
        const duels = await readDocuments(duelRefs, transaction);
        const participants = await readDocuments(participantRefs, transaction);
        await removeFromHostHeartbeats(transaction, duels, profileId);

        for (const [index, duelRef] of duelRefs.entries()) {
            deleteParticipantDocuments(transaction, duelRef, profileId);
            if (duels[index] && participants[index]) {
                recordRemoval(transaction, duels[index], participants[index]);
            }
        }
    });
}
