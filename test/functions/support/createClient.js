import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import { PROJECT_ID } from '../../../dev/projectSettings.js';
import { authUrl, LOOPBACK_HOST, ports } from '../../../dev/runner/environment.js';
import { getProfileId } from '../../../domain/profiles/profileIds.js';

// The SDK logs every denied write, which here is an expected result.
setLogLevel('silent');

/** Creates a signed-out Firebase client of the project that the emulated functions serve. */
export default function createClient() {
    const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
    const auth = getAuth(app);
    const firestore = getFirestore(app);
    const functions = getFunctions(app);
    connectAuthEmulator(auth, authUrl, { disableWarnings: true });
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore);
    connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);

    const callFunction = async (name, data) => (await httpsCallable(functions, name)(data)).data;
    return { auth, firestore, callFunction };
}

/** Creates a client that is signed in to a new account, which has no profile yet. */
export async function createSignedInClient() {
    const client = createClient();
    const email = `${randomUUID()}@example.com`;
    const { user } = await createUserWithEmailAndPassword(client.auth, email, randomUUID());
    return { ...client, email, uid: user.uid, profileId: getProfileId(user.uid) };
}

export async function createAthleteClient() {
    const client = await createSignedInClient();
    const name = `Athlete ${randomUUID().slice(0, 8)}`;
    await client.callFunction('createProfile', { displayName: name, utcOffsetMin: 0 });
    return { ...client, name };
}

export async function closeClients() {
    await Promise.all(getApps().map(deleteApp));
}
