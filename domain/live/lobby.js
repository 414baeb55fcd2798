import formatCount from '../text/formatCount.js';
import formatDuration from '../time/formatDuration.js';
import { SECOND_MS } from '../time/units.js';

export const START_DELAY_MS = 5 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
// Two missed heartbeats, with time left to tell the other devices within 30 s.
const HEARTBEAT_TIMEOUT_MS = 23 * SECOND_MS;

export function isHeartbeatStale({ heartbeatAt }, now) {
    return heartbeatAt !== null && now - heartbeatAt > HEARTBEAT_TIMEOUT_MS;
}

export function findDisconnectedIds(heartbeats, now) {
    return heartbeats
        .filter((heartbeat) => isHeartbeatStale(heartbeat, now))
        .map(({ profileId }) => profileId);
}

/** Returns the athletes that the host reported in session `sessionId`. `hostHeartbeat` may be null. */
export function getReportedIds(hostHeartbeat, sessionId) {
    return hostHeartbeat && hostHeartbeat.sessionId === sessionId
        ? hostHeartbeat.disconnectedIds
        : [];
}

/** Heartbeats stop at the start, so any progress proves that an athlete has reconnected. */
export function isConnected({ profileId, rounds, done }, disconnectedIds) {
    return rounds > 0 || done || !disconnectedIds.includes(profileId);
}

function compareProgress(first, second) {
    if (first.finishSec === second.finishSec) return second.rounds - first.rounds;
    return (first.finishSec ?? Infinity) - (second.finishSec ?? Infinity);
}

/** Returns the connected athletes' presence with their names, furthest ahead first. */
export function listMembers({ rows, presence, disconnectedIds }) {
    const nameByProfileId = new Map(rows.map(({ profileId, name }) => [profileId, name]));

    return presence
        .filter(
            (member) =>
                nameByProfileId.has(member.profileId) && isConnected(member, disconnectedIds),
        )
        .map((member) => ({ ...member, name: nameByProfileId.get(member.profileId) }))
        .sort(compareProgress);
}

export function describeProgress({ finishSec, rounds }) {
    return finishSec === null
        ? formatCount(rounds, 'round')
        : `done in ${formatDuration(finishSec)}`;
}
