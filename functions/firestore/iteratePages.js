export const PAGE_SIZE = 100;

/**
 * Yields the snapshots that match `query`, a page at a time. A cursor, unlike a repeated first
 * page, moves past a document that still matches after it is processed.
 */
export default async function* iteratePages(query) {
    const { docs } = await query.limit(PAGE_SIZE).get();
    if (docs.length > 0) yield docs;
    if (docs.length === PAGE_SIZE) yield* iteratePages(query.startAfter(docs.at(-1)));
}
