import { getAuthSubject, getProfileId } from '../../domain/profiles/profileIds.js';
import { hasAuthUser } from '../accounts/authUsers.js';
import createUserError from '../callables/createUserError.js';
import parseRequest from '../callables/parseRequest.js';
import { database, getProfileRef } from '../database.js';
import retryOnConflict from '../firestore/retryOnConflict.js';
import findAvailableName from './findAvailableName.js';
import getNameRef from './getNameRef.js';
import profileRequestSchema from './profileRequestSchema.js';
import requireActiveProfile from './requireActiveProfile.js';

function buildProfile(uid, { displayName, utcOffsetMin }, now) {
    return {
        formatVersion: 1,
        id: getProfileId(uid),
        authSubject: getAuthSubject(uid),
        displayName,
        createdAt: new Date(now),
        wins: 0,
        played: 0,
        deleting: false,
        pushToken: null,
        notifyEnabled: true,
        loadUnit: 'kg',
        utcOffsetMin,
    };
}

/** Creates the caller's profile and claims its name. An existing profile is left as it is. */
export default async function createProfile({ uid, data, now }) {
    const request = parseRequest(profileRequestSchema, data);
    const profileId = getProfileId(uid);
    const profileRef = getProfileRef(profileId);
    const nameRef = getNameRef(request.displayName);

    await retryOnConflict(async () => {
        const [profileSnapshot, nameSnapshot] = await database.getAll(profileRef, nameRef);
        if (profileSnapshot.exists) {
            requireActiveProfile(profileSnapshot);
            return;
        }
        // The unexpired token of a deleted account must not create a new profile.
        if (!(await hasAuthUser(uid))) {
            throw createUserError('unauthenticated', 'This account was deleted. Sign up again.');
        }
        if (nameSnapshot.exists) {
            const suggestion = await findAvailableName(request.displayName);
            throw createUserError('already-exists', 'That name is taken.', { suggestion });
        }
        await database
            .batch()
            .create(profileRef, buildProfile(uid, request, now))
            .create(nameRef, { profileId })
            .commit();
    });
    return { profileId };
}
