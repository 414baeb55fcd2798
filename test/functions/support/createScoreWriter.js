import { initializeApp } from 'firebase/app';
import {
    connectFirestoreEmulator,
    doc,
    getFirestore,
    serverTimestamp,
    setDoc,
    setLogLevel,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { LOOPBACK_HOST, ports } from '../../../dev/runner/environment.js';
import { getProfileId } from '../../../domain/profiles/profileIds.js';
import { buildScoreEntry } from './documents.js';

setLogLevel('silent');

/** Creates a client that writes scores through the rules. It is light enough to run by the hundred. */
export default function createScoreWriter() {
    const uid = randomUUID();
    const profileId = getProfileId(uid);
    const firestore = getFirestore(initializeApp({ projectId: process.env.GCLOUD_PROJECT }, uid));
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, {
        mockUserToken: { sub: uid },
    });

    function submitScore(duel, options) {
        const [path, score] = buildScoreEntry(duel, profileId, options);
        return setDoc(doc(firestore, path), { ...score, submittedAt: serverTimestamp() });
    }
    return { profileId, submitScore };
}
