import { collection, doc, initializeFirestore } from 'firebase/firestore';
import convertTimestamps from '../../domain/time/convertTimestamps';
import { getClient } from '../firebaseApp';

const { app, firestoreSettings } = getClient();

export const database = initializeFirestore(app, firestoreSettings);

export const getDuelRef = (shareCode, ...path) => doc(database, 'duels', shareCode, ...path);
export const getDuelCollection = (shareCode, name) => collection(getDuelRef(shareCode), name);
export const getProfileRef = (profileId, ...path) => doc(database, 'profiles', profileId, ...path);
export const getProfileCollection = (profileId, name) => collection(getProfileRef(profileId), name);

/** Returns the fields of a document `snapshot` in domain form, or null when it does not exist. */
export function readSnapshot(snapshot) {
    if (!snapshot.exists()) return null;
    return convertTimestamps(snapshot.data({ serverTimestamps: 'previous' }));
}
