import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { canNotify } from '../../domain/notifications/notifier.js';
import { database, getProfileRef, readSnapshot } from '../database.js';
import claimIdempotencyKey from '../firestore/claimIdempotencyKey.js';

const CONCURRENCY = 20;

/** Sends `event`, at most once, to those of `recipientIds` who accept notifications. */
export default async function deliverEventOnce({ event, recipientIds, notifier, now }) {
    if (recipientIds.length === 0) return;
    const snapshots = await database.getAll(...recipientIds.map(getProfileRef));
    const recipients = snapshots.map(readSnapshot).filter(canNotify);
    if (!(await claimIdempotencyKey(event.id, now))) return;

    async function sendToProfile({ id }) {
        try {
            await notifier.send(id, event);
        } catch (error) {
            logger.warn(`Failed to send "${event.type}" for duel ${event.duelId}`, error);
        }
    }
    await pMap(recipients, sendToProfile, { concurrency: CONCURRENCY });
}
