import { database, getDuelRef } from '../database.js';
import deleteDocuments from '../firestore/deleteDocuments.js';
import DUEL_COLLECTION_IDS from './duelCollectionIds.js';

/** Reduces a deleted duel to a tombstone, which keeps its share code from being reused. */
export default async function purgeDuel({ shareCode, workoutId }) {
    const duelRef = getDuelRef(shareCode);
    await Promise.all(DUEL_COLLECTION_IDS.map((id) => deleteDocuments(duelRef.collection(id))));

    // The tombstone comes last, so that the sweep still finds an interrupted purge.
    await database
        .batch()
        .delete(database.collection('workouts').doc(workoutId))
        .set(duelRef, { shareCode, status: 'deleted' })
        .commit();
}
