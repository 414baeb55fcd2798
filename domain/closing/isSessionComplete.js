import { getReportedIds, isConnected } from '../live/lobby.js';

/**
 * Returns whether every connected athlete in the started session of `duel` is done.
 * `presences` are those of that session; `hostHeartbeat` may be null.
 */
export default function isSessionComplete(duel, presences, hostHeartbeat) {
    const disconnectedIds = getReportedIds(hostHeartbeat, duel.liveSessionId);
    const connected = presences.filter((presence) => isConnected(presence, disconnectedIds));
    return connected.length > 0 && connected.every(({ done }) => done);
}
