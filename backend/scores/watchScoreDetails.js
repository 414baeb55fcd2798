import { getDuelCollection } from '../firestore/database';
import { watchQuery } from '../firestore/listeners';

export default function watchScoreDetails({ shareCode }, observer) {
    return watchQuery(getDuelCollection(shareCode, 'scoreDetails'), observer);
}
