import commitOnline from '../firestore/commitOnline';
import { getProfileRef } from '../firestore/database';

/** Removes `pushToken` from the profile, unless another device has replaced it since. */
export default function clearPushToken(profileId, pushToken) {
    return commitOnline(async (transaction) => {
        const snapshot = await transaction.get(getProfileRef(profileId));
        if (snapshot.get('pushToken') === pushToken) {
            transaction.update(snapshot.ref, { pushToken: null });
        }
    });
}
