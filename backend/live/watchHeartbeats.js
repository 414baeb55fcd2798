import { query, where } from 'firebase/firestore';
import { getDuelCollection } from '../firestore/database';
import { watchQuery } from '../firestore/listeners';

export default function watchHeartbeats({ shareCode, sessionId }, observer) {
    return watchQuery(
        query(getDuelCollection(shareCode, 'heartbeats'), where('sessionId', '==', sessionId)),
        observer,
    );
}
