import { getProfileRef } from '../firestore/database';
import { watchDocument } from '../firestore/listeners';

export default function watchProfile({ profileId }, observer) {
    return watchDocument(getProfileRef(profileId), observer);
}
