import { isSameResult } from './scoreResult.js';

/**
 * Creates the queued form of `submission`. `replaceableIds` lists the stored submissions that it may
 * overwrite: first the one its author saw (null for none), then any entry from this device whose
 * acknowledgement may have been lost.
 */
export function createOutboxEntry(submission, knownScore, previousEntry) {
    const previousIds = previousEntry
        ? [...previousEntry.replaceableIds, previousEntry.submissionId]
        : [];
    const replaceableIds = [...new Set([knownScore?.submissionId ?? null, ...previousIds])];
    const changesResult = !knownScore || !isSameResult(knownScore, submission.result);
    return { ...submission, replaceableIds, changesResult, state: 'pending' };
}

/** Returns 'delivered', 'superseded', or 'pending' when `entry` may overwrite `storedScore`. */
export function getDeliveryState(entry, storedScore) {
    const storedId = storedScore?.submissionId ?? null;
    if (storedId === entry.submissionId) return 'delivered';
    if (storedScore?.replacesSubmissionId === entry.submissionId) return 'delivered';
    return entry.replaceableIds.includes(storedId) ? 'pending' : 'superseded';
}
