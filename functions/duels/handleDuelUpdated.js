import { readSnapshot } from '../database.js';
import { notifyLobbyOpened } from '../notifications/duelNotifications.js';
import purgeDuel from './purgeDuel.js';
import readDuel from './readDuel.js';

export default async function handleDuelUpdated({ shareCode, data, notifier, now }) {
    const before = readSnapshot(data.before);
    const after = readSnapshot(data.after);

    // A tombstone has no `workoutId`, and nothing left to purge.
    if (after.status === 'deleted' && after.workoutId) await purgeDuel(after);

    if (after.status === 'live' && after.liveSessionId !== before.liveSessionId) {
        // A late event must not announce a session that has ended.
        const duel = await readDuel(shareCode);
        if (duel?.liveSessionId !== after.liveSessionId) return;
        await notifyLobbyOpened({ duel, notifier, now });
    }
}
