import { useEffect } from 'react';
import { useIsOnline } from '../stores/networkStore';
import { deliverPendingEntries, getPendingEntries } from '../stores/outboxStore';
import { useOutboxStore } from '../stores/persistence/persistedStores';

const RETRY_INTERVAL_MS = 4000;

export default function useOutboxDelivery() {
    const entries = useOutboxStore((state) => state.entries);
    const isOnline = useIsOnline();

    useEffect(() => {
        if (!isOnline || getPendingEntries().length === 0) return undefined;

        deliverPendingEntries();
        const interval = setInterval(deliverPendingEntries, RETRY_INTERVAL_MS);
        return () => clearInterval(interval);
    }, [entries, isOnline]);
}
