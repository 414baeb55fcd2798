import { LRUCache } from 'lru-cache';
import { buildPreviewBoard, PREVIEW_READ_COUNT } from '../../domain/duels/board.js';
import { getDuelRef, readSnapshot } from '../database.js';
import readDuel from '../duels/readDuel.js';
import countDocuments from '../firestore/countDocuments.js';
import readDocuments from '../firestore/readDocuments.js';

const TOP_ROWS_TTL_MS = 5000;

/** Returns the documents that match `query`, and those with the same ids in `joinedCollection`. */
async function readJoined(query, joinedCollection) {
    const { docs } = await query.get();
    const joinedDocuments = await readDocuments(docs.map(({ id }) => joinedCollection.doc(id)));
    return [docs.map(readSnapshot), joinedDocuments.filter(Boolean)];
}

async function readTopDocuments({ id, status }) {
    const duelRef = getDuelRef(id);
    if (status === 'closed') {
        const query = duelRef
            .collection('participants')
            .where('finalRank', '>=', 1)
            .orderBy('finalRank')
            .limit(PREVIEW_READ_COUNT);
        const [participants, scores] = await readJoined(query, duelRef.collection('scores'));
        return { participants, scores };
    }
    const query = duelRef
        .collection('scores')
        .orderBy('sortKey')
        .orderBy('submittedAt')
        .limit(PREVIEW_READ_COUNT);
    const [scores, participants] = await readJoined(query, duelRef.collection('participants'));
    return { participants, scores };
}

// Concurrent views of one duel share a single fetch.
const topRowsCache = new LRUCache({
    max: 1000,
    ttl: TOP_ROWS_TTL_MS,
    fetchMethod: (key, staleValue, { context: duel }) =>
        Promise.all([
            readTopDocuments(duel),
            countDocuments(getDuelRef(duel.id).collection('participants')),
            countDocuments(getDuelRef(duel.id).collection('scores')),
        ]),
});

/** Returns the board with its top rows, or null. The duel is read fresh; the rows can be cached. */
export default async function readPreviewBoard(shareCode) {
    const duel = await readDuel(shareCode);
    if (!duel) return null;

    const [topDocuments, participantCount, scoreCount] = await topRowsCache.fetch(
        `${duel.id}:${duel.status}`,
        { context: duel },
    );
    return buildPreviewBoard({ duel, ...topDocuments, participantCount, scoreCount });
}
