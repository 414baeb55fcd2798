import { limit, orderBy, query, where } from 'firebase/firestore';
import { getProfileCollection } from '../firestore/database';

export default function buildResultsQuery({ profileId, winsOnly, pageSize }) {
    if (winsOnly) {
        return query(
            getProfileCollection(profileId, 'results'),
            where('outcome', '==', 'win'),
            orderBy('closedAt', 'desc'),
            limit(pageSize),
        );
    }
    return query(
        getProfileCollection(profileId, 'results'),
        orderBy('closedAt', 'desc'),
        limit(pageSize),
    );
}
