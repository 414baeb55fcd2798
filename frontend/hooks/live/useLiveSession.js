import { getEffectiveStatus } from '../../../domain/duels/duelStatus';
import { hasHostTimedOut } from '../../../domain/live/hostTimeout';
import { useIsDataStale } from '../../stores/appStateStore';
import useNow from '../useNow';
import useServerOffset from './useServerOffset';
import useSessionMembers from './useSessionMembers';

/** Returns the duel's `status` for a participant, who can also see that a lobby was abandoned. */
export default function useLiveSession(board) {
    const { duel } = board;
    const now = useNow();
    const sessionId = duel.status === 'live' ? duel.liveSessionId : null;
    const serverOffsetMs = useServerOffset(sessionId !== null);
    const membership = useSessionMembers(board, sessionId);
    const isDataStale = useIsDataStale();

    // A wrong device clock, or an old copy of the heartbeat, would report a false timeout.
    const canEvaluateHost =
        serverOffsetMs !== null &&
        membership.hostHeartbeat !== undefined &&
        !membership.isOffline &&
        !isDataStale;
    const isHostTimedOut = canEvaluateHost && hasHostTimedOut(duel, membership.hostHeartbeat, now);
    const effectiveStatus = getEffectiveStatus(duel, now);
    const status = effectiveStatus === 'live' && isHostTimedOut ? 'open' : effectiveStatus;
    const isLive = status === 'live';
    return {
        ...membership,
        now,
        status,
        isLive,
        isHostTimedOut,
        serverOffsetMs,
        isWaiting: isLive && duel.liveStartAt === null,
        hasStarted: isLive && duel.liveStartAt !== null,
    };
}
