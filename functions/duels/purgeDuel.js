import { database, getDuelRef } from '../database.js';
import deleteParticipantDocuments from './deleteParticipantDocuments.js';

/** Reduces a deleted duel to a tombstone, which keeps its share code from being reused. */
export default async function purgeDuel({ shareCode, workoutId }) {
    const duelRef = getDuelRef(shareCode);
    const participants = await duelRef.collection('participants').select().get();

    // The participant limit bounds the commit, and the rules allow no new document meanwhile.
    const batch = database.batch();
    for (const { id } of participants.docs) deleteParticipantDocuments(batch, duelRef, id);
    batch.delete(database.collection('workouts').doc(workoutId));
    await batch.set(duelRef, { shareCode, status: 'deleted' }).commit();
}
