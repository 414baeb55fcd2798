import { DAY_MS, SECOND_MS } from '../../domain/time/units.js';
import closeDuelIfComplete from '../closing/closeDuelIfComplete.js';
import { database, readSnapshot } from '../database.js';
import forEachDocument from '../firestore/forEachDocument.js';

// A score becomes visible slightly after its `submittedAt`, so consecutive runs overlap.
const OVERLAP_MS = 5 * SECOND_MS;
// A failure holds the checkpoint back. This bounds the scores that each run then reads again.
const MAX_LOOKBACK_MS = DAY_MS;

/** Closes the duels whose last score trigger was lost, checking only those with a new score. */
export default async function closeCompleteDuels({ now }) {
    const checkpointRef = database.collection('checkpoints').doc('scores');
    const checkedAt = readSnapshot(await checkpointRef.get())?.checkedAt ?? 0;
    const windowStart = Math.max(checkedAt - OVERLAP_MS, now - MAX_LOOKBACK_MS);
    const checkedDuelIds = new Set();

    await forEachDocument(
        database.collectionGroup('scores').where('submittedAt', '>=', new Date(windowStart)),
        async (snapshot) => {
            const duelId = snapshot.get('duelId');
            if (checkedDuelIds.has(duelId)) return;
            checkedDuelIds.add(duelId);
            await closeDuelIfComplete(duelId, now);
        },
    );
    await checkpointRef.set({ checkedAt: new Date(now) });
}
