import { query, where } from 'firebase/firestore';
import { getDuelCollection } from '../firestore/database';
import { watchQuery } from '../firestore/listeners';

/** Watches the notes and splits of `profileIds`, or of every athlete when that is omitted. */
export default function watchScoreDetails({ shareCode, profileIds }, observer) {
    const details = getDuelCollection(shareCode, 'scoreDetails');
    return watchQuery(
        profileIds ? query(details, where('profileId', 'in', profileIds)) : details,
        observer,
    );
}
