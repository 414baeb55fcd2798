import { query, where } from 'firebase/firestore';
import { getProfileCollection } from '../firestore/database';
import { watchQuery } from '../firestore/listeners';

export default function watchBadgeAwards({ profileId, since = 0 }, observer) {
    return watchQuery(
        query(
            getProfileCollection(profileId, 'badgeAwards'),
            where('awardedAt', '>=', new Date(since)),
        ),
        observer,
    );
}
