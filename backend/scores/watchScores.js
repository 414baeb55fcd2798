import { getDuelCollection } from '../firestore/database';
import { watchQuery } from '../firestore/listeners';

export default function watchScores({ shareCode }, observer) {
    return watchQuery(getDuelCollection(shareCode, 'scores'), observer);
}
