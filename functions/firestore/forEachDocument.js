import pMap from 'p-map';

export const PAGE_SIZE = 100;
const DEFAULT_CONCURRENCY = 50;

// A cursor, unlike a repeated first page, moves past a document that still matches afterwards.
async function* iterateDocuments(query) {
    let page = await query.limit(PAGE_SIZE).get();
    yield* page.docs;
    while (page.size === PAGE_SIZE) {
        page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
        yield* page.docs;
    }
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
