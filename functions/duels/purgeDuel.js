import { database, getDuelRef } from '../database.js';
import DUEL_COLLECTION_IDS from './duelCollectionIds.js';

/** Reduces a deleted duel to a tombstone, which keeps its share code from being reused. */
export default async function purgeDuel({ shareCode, workoutId }) {
    const duelRef = getDuelRef(shareCode);
    const snapshots = await Promise.all(
        DUEL_COLLECTION_IDS.map((id) => duelRef.collection(id).select().get()),
    );

    // The participant limit bounds the commit, and the rules allow no new document meanwhile.
    const batch = database.batch();
    for (const { ref } of snapshots.flatMap(({ docs }) => docs)) batch.delete(ref);
    batch.delete(database.collection('workouts').doc(workoutId));
    await batch.set(duelRef, { shareCode, status: 'deleted' }).commit();
}
