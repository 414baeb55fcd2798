import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import createProfile from '../../../functions/profiles/createProfile.js';
import { NOW } from './documents.js';

export async function createAuthUser() {
    const { uid } = await getAuth().createUser({ email: `${randomUUID()}@example.com` });
    return uid;
}

/** Creates an auth user with a profile, and resolves to `{ uid, profileId, profilePath }`. */
export async function createAccount(displayName = 'Rowan9') {
    const uid = await createAuthUser();
    const data = { displayName, utcOffsetMin: 0 };
    const { profileId } = await createProfile({ uid, data, now: NOW });
    return { uid, profileId, profilePath: `profiles/${profileId}` };
}
