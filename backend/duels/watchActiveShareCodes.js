import { collectionGroup, query, where } from 'firebase/firestore';
import { database } from '../firestore/database';
import { watchQuery } from '../firestore/listeners';

export default function watchActiveShareCodes({ profileId }, observer) {
    const activeParticipations = query(
        collectionGroup(database, 'participants'),
        where('profileId', '==', profileId),
        where('active', '==', true),
    );
    return watchQuery(activeParticipations, observer, (snapshot) => snapshot.ref.parent.parent.id);
}
