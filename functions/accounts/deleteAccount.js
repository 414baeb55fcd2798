import { GrpcStatus } from 'firebase-admin/firestore';
import * as z from 'zod';
import { getProfileId } from '../../domain/profiles/profileIds.js';
import parseRequest from '../callables/parseRequest.js';
import { getProfileRef } from '../database.js';
import { deleteAuthUser } from './authUsers.js';
import deleteProfileData from './deleteProfileData.js';

// A request that names some other account is a mistake, and must not delete the caller's.
const emptyRequestSchema = z.strictObject({}).nullish();

// An account has no profile before it has a name, or when the call is a repeat.
function ignoreMissingProfile(error) {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
}

/** Deletes the account of `uid`. Once `deleting` is set, the sweep finishes an interrupted call. */
export default async function deleteAccount({ uid, data, now }) {
    parseRequest(emptyRequestSchema, data);
    const profileRef = getProfileRef(getProfileId(uid));
    await profileRef.update({ deleting: true }).catch(ignoreMissingProfile);
    await deleteAuthUser(uid);
    await profileRef.update({ authSubject: null }).catch(ignoreMissingProfile);
    await deleteProfileData(profileRef.id, now);
    return {};
}
