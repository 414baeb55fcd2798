import { getAuth } from 'firebase-admin/auth';
import { getProfileId } from '../../domain/profiles/profileIds.js';
import { adminApp } from '../database.js';

const auth = getAuth(adminApp);
const MAX_PAGE_SIZE = 1000;

export async function hasAuthUser(uid) {
    const { users } = await auth.getUsers([{ uid }]);
    return users.length > 0;
}

/** Deletes the user `uid`, unless an earlier attempt already has. */
export async function deleteAuthUser(uid) {
    try {
        await auth.deleteUser(uid);
    } catch (error) {
        if (error.code !== 'auth/user-not-found') throw error;
    }
}

/** Resolves to the uid behind `profileId`, or null. No document holds a uid, so this scans users. */
export async function findUid(profileId, pageToken) {
    const page = await auth.listUsers(MAX_PAGE_SIZE, pageToken);
    const user = page.users.find(({ uid }) => getProfileId(uid) === profileId);
    if (user) return user.uid;
    return page.pageToken ? findUid(profileId, page.pageToken) : null;
}
