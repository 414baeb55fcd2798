import { HOUR_MS } from '../../domain/time/units';
import { useDeviceStore } from './persistence/persistedStores';

// Long enough for a password reset. A later sign-in may be someone else's.
const PENDING_JOIN_TTL_MS = HOUR_MS;

export function setPendingJoin(shareCode) {
    useDeviceStore.setState({ pendingJoinCode: shareCode, pendingJoinAt: Date.now() });
}

export function clearPendingJoin() {
    useDeviceStore.setState({ pendingJoinCode: null, pendingJoinAt: null });
}

export function clearExpiredPendingJoin() {
    const { pendingJoinAt } = useDeviceStore.getState();
    if (pendingJoinAt !== null && Date.now() - pendingJoinAt > PENDING_JOIN_TTL_MS) {
        clearPendingJoin();
    }
}
