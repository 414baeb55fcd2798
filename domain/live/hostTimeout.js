import { SECOND_MS } from '../time/units.js';

const HOST_TIMEOUT_MS = 60 * SECOND_MS;

/** Returns whether the host has abandoned the lobby of `duel`. `hostHeartbeat` may be null. */
export function hasHostTimedOut(duel, hostHeartbeat, now) {
    if (duel.status !== 'live' || duel.liveStartAt !== null) return false;
    const isCurrentHeartbeat = hostHeartbeat?.sessionId === duel.liveSessionId;
    const lastSeenAt = isCurrentHeartbeat ? hostHeartbeat.heartbeatAt : duel.liveOpenedAt;
    return now - lastSeenAt >= HOST_TIMEOUT_MS;
}
