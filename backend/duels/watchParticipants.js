import { getDuelCollection } from '../firestore/database';
import { watchQuery } from '../firestore/listeners';

export default function watchParticipants({ shareCode }, observer) {
    return watchQuery(getDuelCollection(shareCode, 'participants'), observer);
}
