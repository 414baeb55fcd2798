import { useEffect, useEffectEvent } from 'react';
import { leaveLobby, watchHeartbeats, writeHeartbeat, writePresence } from '../../../backend/data';
import {
    findDisconnectedIds,
    getReportedIds,
    HEARTBEAT_INTERVAL_MS,
    isHeartbeatStale,
    listMembers,
} from '../../../domain/live/lobby';
import { useIsDataStale } from '../../stores/appStateStore';
import useSubscription from '../useSubscription';

// The rules refuse these writes once the session is over, which the duel's listener reports.
const ignoreError = () => {};

/**
 * Keeps the athlete in the lobby while it waits, and returns its members. Only the host reads every
 * heartbeat, so reads grow linearly with the lobby. Guests do so only while the host is silent.
 */
export default function useLobbyPresence({ board, session, profileId, isReady }) {
    const { shareCode, liveSessionId: sessionId, hostId } = board.duel;
    const { now, hostHeartbeat, presence, isWaiting } = session;
    const isHost = profileId === hostId;
    const isDataStale = useIsDataStale();
    const isMonitoring =
        isWaiting &&
        (isHost ||
            (hostHeartbeat?.sessionId === sessionId && isHeartbeatStale(hostHeartbeat, now)));

    const { data: heartbeats, isOffline } = useSubscription(
        watchHeartbeats,
        isMonitoring ? { shareCode, sessionId } : null,
    );
    const disconnectedIds =
        heartbeats && !isOffline && !isDataStale
            ? findDisconnectedIds(heartbeats, now).filter((id) => id !== profileId)
            : null;
    // A host that cannot judge the heartbeats repeats its last report.
    const reportedIds = disconnectedIds ?? getReportedIds(hostHeartbeat, sessionId);
    const reportedIdsJson = JSON.stringify(isHost ? reportedIds : []);

    useEffect(() => {
        if (!isWaiting) return undefined;
        const sendHeartbeat = () =>
            writeHeartbeat({ shareCode, sessionId, profileId }, JSON.parse(reportedIdsJson)).catch(
                ignoreError,
            );
        sendHeartbeat();
        const interval = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
        return () => clearInterval(interval);
    }, [isWaiting, shareCode, sessionId, profileId, reportedIdsJson]);

    // Another device on this account deletes the shared presence when it leaves.
    const isUnlisted = presence?.every((member) => member.profileId !== profileId) ?? false;
    const announcePresence = useEffectEvent(() => {
        if (isWaiting) {
            writePresence({ shareCode, sessionId, profileId }, { ready: isReady }).catch(
                ignoreError,
            );
        }
    });
    useEffect(() => announcePresence(), [isWaiting, sessionId, isReady]);
    useEffect(() => {
        if (isUnlisted) announcePresence();
    }, [isUnlisted]);

    const leaveIfWaiting = useEffectEvent(() => {
        if (isWaiting) leaveLobby({ shareCode, profileId }).catch(ignoreError);
    });
    useEffect(() => () => leaveIfWaiting(), []);

    return presence && disconnectedIds
        ? listMembers({ rows: board.rows, presence, disconnectedIds })
        : session.members;
}
