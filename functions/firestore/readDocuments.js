import { database, readSnapshot } from '../database.js';

/** Resolves to the fields of each of `documentRefs`, in order, with null for a missing document. */
export default async function readDocuments(documentRefs, reader = database) {
    // getAll throws on an empty list.
    if (documentRefs.length === 0) return [];
    return (await reader.getAll(...documentRefs)).map(readSnapshot);
}
