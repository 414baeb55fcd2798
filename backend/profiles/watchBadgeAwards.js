import { getProfileCollection } from '../firestore/database';
import { watchQuery } from '../firestore/listeners';

export default function watchBadgeAwards({ profileId }, observer) {
    return watchQuery(getProfileCollection(profileId, 'badgeAwards'), observer);
}
