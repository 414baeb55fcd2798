import {
    buildJoinedEvent,
    buildLobbyOpenedEvent,
    buildReminderEvent,
    buildScoredEvent,
} from '../../domain/notifications/notificationEvents.js';
import { getDuelRef, readSnapshot } from '../database.js';
import deliverEventOnce from './deliverEventOnce.js';

// Chooses the recipients of each notification. Without a `notifier`, nothing is read.

async function listProfileIds(duel, collectionId, excludedIds = []) {
    const { docs } = await getDuelRef(duel.id).collection(collectionId).select('profileId').get();
    return docs
        .map((snapshot) => snapshot.get('profileId'))
        .filter((profileId) => profileId !== null && !excludedIds.includes(profileId));
}

// Null once the account is deleted, so that a late event does not name its owner.
async function readParticipant(duel, profileId) {
    return readSnapshot(await getDuelRef(duel.id).collection('participants').doc(profileId).get());
}

export async function notifyJoined({ duel, profileId, notifier, now }) {
    if (!notifier) return;
    const participant = await readParticipant(duel, profileId);
    if (participant === null) return;
    const event = buildJoinedEvent(duel, participant);
    await deliverEventOnce({ event, recipientIds: [duel.hostId], notifier, now });
}

export async function notifyScored({ duel, score, notifier, now }) {
    if (!notifier) return;
    const participant = await readParticipant(duel, score.profileId);
    if (participant === null) return;
    const event = buildScoredEvent(duel, participant, score);
    const recipientIds = await listProfileIds(duel, 'participants', [score.profileId]);
    await deliverEventOnce({ event, recipientIds, notifier, now });
}

export async function notifyLobbyOpened({ duel, notifier, now }) {
    if (!notifier) return;
    const recipientIds = await listProfileIds(duel, 'participants', [duel.hostId]);
    await deliverEventOnce({ event: buildLobbyOpenedEvent(duel), recipientIds, notifier, now });
}

export async function notifyDeadline({ duel, notifier, now }) {
    if (!notifier) return;
    const scoredIds = await listProfileIds(duel, 'scores');
    const recipientIds = await listProfileIds(duel, 'participants', scoredIds);
    await deliverEventOnce({ event: buildReminderEvent(duel, now), recipientIds, notifier, now });
}
