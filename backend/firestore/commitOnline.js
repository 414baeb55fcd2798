import { runTransaction } from 'firebase/firestore';
import { database } from './database';

/**
 * Runs `applyWrites` in a transaction, which fails when offline. A plain write would be queued and
 * applied on a later reconnect. `deniedMessage` is shown if the rules refuse it.
 */
export default async function commitOnline(applyWrites, deniedMessage) {
    try {
        return await runTransaction(database, applyWrites, { maxAttempts: 2 });
    } catch (error) {
        if (error.code === 'permission-denied') error.details = { userMessage: deniedMessage };
        throw error;
    }
}
