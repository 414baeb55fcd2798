import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import convertTimestamps from '../domain/time/convertTimestamps.js';

export const adminApp = initializeApp();
export const database = getFirestore(adminApp);

export const getDuelRef = (shareCode) => database.collection('duels').doc(shareCode);
export const getProfileRef = (profileId) => database.collection('profiles').doc(profileId);

/** Returns the fields of a document `snapshot` in domain form, or null when it does not exist. */
export function readSnapshot(snapshot) {
    return snapshot.exists ? convertTimestamps(snapshot.data()) : null;
}
