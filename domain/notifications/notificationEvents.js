import { formatTimeLeft } from '../duels/deadline.js';
import formatScore from '../scores/formatScore.js';
import hashText from '../text/hashText.js';

// A replayed trigger derives the same id. Hashing keeps profile ids out of the stored key.
function buildEvent(type, duel, idParts, body) {
    const id = hashText([type, duel.id, ...idParts].join(':'));
    return { id, type, duelId: duel.id, title: duel.workout.title, body };
}

export function buildJoinedEvent(duel, { profileId, name, joinedAt }) {
    return buildEvent('joined', duel, [profileId, joinedAt], `${name} joined your duel.`);
}

export function buildScoredEvent(duel, { name }, score) {
    const body = `${name} posted ${formatScore(duel.workout, score)}.`;
    return buildEvent('scored', duel, [score.profileId, score.submissionId], body);
}

export function buildLobbyOpenedEvent(duel) {
    const body = `${duel.hostName} opened a live session. Join the lobby.`;
    return buildEvent('lobbyOpened', duel, [duel.liveSessionId], body);
}

export function buildReminderEvent(duel, now) {
    const body = `${formatTimeLeft(duel.deadline, now)} left to post your score.`;
    return buildEvent('reminder', duel, [], body);
}
