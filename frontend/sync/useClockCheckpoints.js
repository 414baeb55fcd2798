import { useEffect } from 'react';
import { useAttemptStore } from '../stores/persistence/persistedStores';
import { saveClockCheckpoint } from '../stores/timeSource';

const CHECKPOINT_INTERVAL_MS = 5000;

export default function useClockCheckpoints() {
    const hasAttempt = useAttemptStore((state) => Object.keys(state.attempts).length > 0);
    useEffect(() => {
        if (!hasAttempt) return undefined;
        const interval = setInterval(saveClockCheckpoint, CHECKPOINT_INTERVAL_MS);
        return () => clearInterval(interval);
    }, [hasAttempt]);
}
