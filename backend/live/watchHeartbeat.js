import { getDuelRef } from '../firestore/database';
import { watchDocument } from '../firestore/listeners';

export default function watchHeartbeat({ shareCode, profileId }, observer) {
    return watchDocument(getDuelRef(shareCode, 'heartbeats', profileId), observer);
}
