import { watchHeartbeat, watchPresence } from '../../../backend/data';
import { getReportedIds, listMembers } from '../../../domain/live/lobby';
import useSubscription from '../useSubscription';

/** Watches who is in session `sessionId`, as the host reports it. Either argument may be null. */
export default function useSessionMembers(board, sessionId) {
    const { shareCode, hostId } = board?.duel ?? {};
    const isEnabled = Boolean(board && sessionId);
    const { data: presence } = useSubscription(
        watchPresence,
        isEnabled ? { shareCode, sessionId } : null,
    );
    const { data: hostHeartbeat, isOffline } = useSubscription(
        watchHeartbeat,
        isEnabled ? { shareCode, profileId: hostId } : null,
    );

    const disconnectedIds = getReportedIds(hostHeartbeat, sessionId);
    const members = presence ? listMembers({ rows: board.rows, presence, disconnectedIds }) : [];
    return { members, presence, hostHeartbeat, isOffline };
}
