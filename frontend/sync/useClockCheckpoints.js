import { useEffect } from 'react';
import { findRunningAttempt } from '../stores/attemptStore';
import { saveClockCheckpoint } from '../stores/timeSource';

const CHECKPOINT_INTERVAL_MS = 5000;

export default function useClockCheckpoints() {
    useEffect(() => {
        const interval = setInterval(() => {
            if (findRunningAttempt()) saveClockCheckpoint();
        }, CHECKPOINT_INTERVAL_MS);
        return () => clearInterval(interval);
    }, []);
}
