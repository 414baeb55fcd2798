import { database } from '../database.js';

const BATCH_SIZE = 500;

/** Deletes every match of `query`. */
export default async function deleteDocuments(query) {
    const { docs } = await query.select().limit(BATCH_SIZE).get();
    if (docs.length === 0) return;

    const batch = database.batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
    if (docs.length === BATCH_SIZE) await deleteDocuments(query);
}
