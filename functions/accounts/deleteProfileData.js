import closeDuelIfComplete from '../closing/closeDuelIfComplete.js';
import { database, getProfileRef, readSnapshot } from '../database.js';
import updateIsFull from '../duels/updateIsFull.js';
import deleteDocuments from '../firestore/deleteDocuments.js';
import forEachDocument from '../firestore/forEachDocument.js';
import iteratePages from '../firestore/iteratePages.js';
import retryOnConflict from '../firestore/retryOnConflict.js';
import getNameRef from '../profiles/getNameRef.js';
import deleteHostedDuel from './deleteHostedDuel.js';
import removeFromDuels from './removeFromDuels.js';

// Removing a participant can clear `isFull`, or leave every remaining participant scored.
async function reevaluateDuel(shareCode, now) {
    await updateIsFull(shareCode);
    await closeDuelIfComplete(shareCode, now);
}

async function deleteProfile(profileRef) {
    const snapshot = await profileRef.get();
    if (!snapshot.exists) return;

    const collectionRefs = await profileRef.listCollections();
    await Promise.all(collectionRefs.map(deleteDocuments));
    // The precondition fails if a parallel run has already released the name, which someone
    // else may now hold.
    await database
        .batch()
        .delete(getNameRef(snapshot.get('displayName')))
        .delete(profileRef, { lastUpdateTime: snapshot.updateTime })
        .commit();
}

/** Deletes all data of a profile marked `deleting`. Each step can be repeated after a crash. */
export default async function deleteProfileData(profileId, now) {
    const profileRef = getProfileRef(profileId);
    const hostedDuels = database.collection('duels').where('hostId', '==', profileId);
    const participants = database
        .collectionGroup('participants')
        .where('profileId', '==', profileId);

    await forEachDocument(hostedDuels, (snapshot) => deleteHostedDuel(readSnapshot(snapshot), now));
    for await (const snapshots of iteratePages(participants)) {
        const duelRefs = snapshots.map(({ ref }) => ref.parent.parent);
        await removeFromDuels(duelRefs, profileId);
    }
    await forEachDocument(profileRef.collection('leftDuels'), ({ id }) => reevaluateDuel(id, now));
    await deleteDocuments(database.collection('workouts').where('ownerId', '==', profileId));
    // With no participant row left, no close can add a result or badge to the profile.
    await retryOnConflict(() => deleteProfile(profileRef));
}
