import { getDuelRef } from '../firestore/database';
import { watchDocument } from '../firestore/listeners';

export default function watchDuel({ shareCode }, observer) {
    return watchDocument(getDuelRef(shareCode), observer);
}
