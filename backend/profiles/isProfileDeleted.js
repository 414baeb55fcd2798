import commitOnline from '../firestore/commitOnline';
import { getProfileRef } from '../firestore/database';

/** Asks the server itself: only a transaction's reads bypass the SDK's cache. */
export default function isProfileDeleted(profileId) {
    return commitOnline(
        async (transaction) => !(await transaction.get(getProfileRef(profileId))).exists(),
    );
}
