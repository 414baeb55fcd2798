import { readSnapshot } from '../database.js';
import { notifyJoined } from '../notifications/duelNotifications.js';
import readDuel from './readDuel.js';
import updateIsFull from './updateIsFull.js';

export default async function handleParticipantCreated({ shareCode, data, notifier, now }) {
    const { profileId } = readSnapshot(data);
    // The server also creates rows that are not joins: a former athlete's and the host's.
    if (profileId === null) return;
    const duel = await readDuel(shareCode);
    if (duel === null || profileId === duel.hostId) return;

    await updateIsFull(shareCode);
    await notifyJoined({ duel, profileId, notifier, now });
}
