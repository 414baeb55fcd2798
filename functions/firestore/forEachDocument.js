import pMap from 'p-map';
import iteratePages from './iteratePages.js';

const DEFAULT_CONCURRENCY = 50;

async function* iterateDocuments(query) {
    for await (const snapshots of iteratePages(query)) yield* snapshots;
}

/**
 * Calls `processSnapshot` for every match of `query`. A failure does not stop the other calls:
 * all failures are thrown at the end as one AggregateError.
 */
export default async function forEachDocument(
    query,
    processSnapshot,
    { concurrency = DEFAULT_CONCURRENCY } = {},
) {
    async function processWithContext(snapshot) {
        try {
            await processSnapshot(snapshot);
        } catch (cause) {
            throw new Error(`Failed to process ${snapshot.ref.path}`, { cause });
        }
    }
    await pMap(iterateDocuments(query), processWithContext, { concurrency, stopOnError: false });
}
