import createUserError from '../callables/createUserError.js';
import { readSnapshot } from '../database.js';

/** Returns the profile in `snapshot`. A token outlives its account, so it is not proof of one. */
export default function requireActiveProfile(snapshot) {
    const profile = readSnapshot(snapshot);
    if (profile === null || profile.deleting) {
        throw createUserError('failed-precondition', 'This account isn’t active. Sign in again.');
    }
    return profile;
}
