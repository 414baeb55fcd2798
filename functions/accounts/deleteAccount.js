import { GrpcStatus } from 'firebase-admin/firestore';
import { getProfileId } from '../../domain/profiles/profileIds.js';
import { getProfileRef } from '../database.js';
import { deleteAuthUser } from './authUsers.js';
import deleteProfileData from './deleteProfileData.js';

// An account has no profile before it has a name, or when the call is a repeat.
async function updateProfileIfExists(profileId, fields) {
    try {
        await getProfileRef(profileId).update(fields);
    } catch (error) {
        if (error.code !== GrpcStatus.NOT_FOUND) throw error;
    }
}

/** Deletes the account of `uid`. Once `deleting` is set, the sweep finishes an interrupted call. */
export default async function deleteAccount({ uid, now }) {
    const profileId = getProfileId(uid);
    await updateProfileIfExists(profileId, { deleting: true });
    await deleteAuthUser(uid);
    await updateProfileIfExists(profileId, { authSubject: null });
    await deleteProfileData(profileId, now);
    return {};
}
