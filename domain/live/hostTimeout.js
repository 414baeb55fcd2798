import { SECOND_MS } from '../time/units.js';

const HOST_TIMEOUT_MS = 60 * SECOND_MS;

/** Returns whether the host has abandoned the lobby of `duel`. `hostHeartbeat` may be null. */
export function hasHostTimedOut(duel, hostHeartbeat, now) {
    if (duel.status !== 'live' || duel.liveStartAt !== null) return false;
    const isCurrentHeartbeat = hostHeartbeat?.sessionId === duel.liveSessionId;
    // On the host's own device, an unacknowledged heartbeat still holds its previous time or null.
    const lastSeenAt = Math.max(
        duel.liveOpenedAt,
        isCurrentHeartbeat ? hostHeartbeat.heartbeatAt : 0,
    );
    return now - lastSeenAt >= HOST_TIMEOUT_MS;
}
