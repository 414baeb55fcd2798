/** Counts the matches of `query`, at the cost of one read per 1,000. */
export default async function countDocuments(query) {
    const snapshot = await query.count().get();
    return snapshot.data().count;
}
