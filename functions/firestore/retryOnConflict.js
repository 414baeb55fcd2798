import { GrpcStatus } from 'firebase-admin/firestore';

// Each conflict means that another call succeeded, so this exceeds the largest daily quota.
const MAX_ATTEMPT_COUNT = 100;
const CONFLICT_CODES = [
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
];

/** Returns whether `error` is a commit's failed `exists` or `lastUpdateTime` precondition. */
const isConflict = (error) => CONFLICT_CODES.includes(error.code);

/**
 * Repeats `readAndCommit` until its preconditions hold. Unlike transactions, parallel calls hold
 * no read locks, so they cannot deadlock on one document.
 */
export default async function retryOnConflict(readAndCommit) {
    for (let attemptCount = 1; ; attemptCount += 1) {
        try {
            return await readAndCommit();
        } catch (error) {
            if (!isConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        }
    }
}
