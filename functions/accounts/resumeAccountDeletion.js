import { findUid } from './authUsers.js';
import deleteAccount from './deleteAccount.js';
import deleteProfileData from './deleteProfileData.js';

/** Finishes deleting `profile`. A null `authSubject` means that its sign-in is already gone. */
export default async function resumeAccountDeletion(profile, now) {
    const uid = profile.authSubject === null ? null : await findUid(profile.id);
    if (uid === null) await deleteProfileData(profile.id, now);
    else await deleteAccount({ uid, now });
}
