import { query, where } from 'firebase/firestore';
import { getDuelCollection } from '../firestore/database';
import { watchQuery } from '../firestore/listeners';

export default function watchPresence({ shareCode, sessionId }, observer) {
    return watchQuery(
        query(getDuelCollection(shareCode, 'presence'), where('sessionId', '==', sessionId)),
        observer,
    );
}
