import { isDuelActive } from '../../domain/duels/duelStatus.js';
import { getDuelRef, readSnapshot } from '../database.js';
import retryOnConflict from '../firestore/retryOnConflict.js';
import { notifyDeadline } from './duelNotifications.js';

/** Sends a due reminder, then clears `remindAt`, which takes the duel out of the sweep's query. */
export default function sendReminder({ shareCode, notifier, now }) {
    return retryOnConflict(async () => {
        const snapshot = await getDuelRef(shareCode).get();
        const duel = readSnapshot(snapshot);
        if (!duel?.remindAt) return;

        if (isDuelActive(duel, now)) await notifyDeadline({ duel, notifier, now });
        await snapshot.ref.update({ remindAt: null }, { lastUpdateTime: snapshot.updateTime });
    });
}
