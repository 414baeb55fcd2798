import { database, getProfileRef, readSnapshot } from '../database.js';
import deleteDocuments from '../firestore/deleteDocuments.js';
import forEachDocument from '../firestore/forEachDocument.js';
import retryOnConflict from '../firestore/retryOnConflict.js';
import getNameRef from '../profiles/getNameRef.js';
import deleteHostedDuel from './deleteHostedDuel.js';
import removeParticipant from './removeParticipant.js';

async function deleteProfile(profileRef) {
    const snapshot = await profileRef.get();
    if (!snapshot.exists) return;

    const collectionRefs = await profileRef.listCollections();
    await Promise.all(collectionRefs.map(deleteDocuments));
    // The precondition fails if a quota slot was added meanwhile, or if a parallel run has
    // already released the name, which someone else may now hold.
    await database
        .batch()
        .delete(getNameRef(snapshot.get('displayName')))
        .delete(profileRef, { lastUpdateTime: snapshot.updateTime })
        .commit();
}

/** Deletes all data of a profile marked `deleting`. Each step can be repeated after a crash. */
export default async function deleteProfileData(profileId, now) {
    await forEachDocument(
        database.collection('duels').where('hostId', '==', profileId),
        (snapshot) => deleteHostedDuel(readSnapshot(snapshot), now),
    );
    await forEachDocument(
        database.collectionGroup('participants').where('profileId', '==', profileId),
        ({ ref }) => removeParticipant({ shareCode: ref.parent.parent.id, profileId, now }),
    );
    await deleteDocuments(database.collection('workouts').where('ownerId', '==', profileId));
    // With no participant row left, no close can add a result or badge to the profile.
    await retryOnConflict(() => deleteProfile(getProfileRef(profileId)));
}
