/**
 * Returns whether every connected athlete in the started session of `duel` is done.
 * `presences` are those of that session; `hostHeartbeat` may be null.
 */
export default function isSessionComplete(duel, presences, hostHeartbeat) {
    const isCurrentHeartbeat = hostHeartbeat?.sessionId === duel.liveSessionId;
    const disconnectedIds = isCurrentHeartbeat ? hostHeartbeat.disconnectedIds : [];
    const connected = presences.filter(({ profileId }) => !disconnectedIds.includes(profileId));
    return connected.length > 0 && connected.every(({ done }) => done);
}
