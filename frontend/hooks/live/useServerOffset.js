import { useEffect } from 'react';
import measureServerOffset from '../../stores/measureServerOffset';
import { useProfile } from '../../stores/sessionStore';
import { useServerOffsetStore } from '../../stores/timeSource';

const RETRY_INTERVAL_MS = 3000;

/** Measures the server clock offset when `isNeeded` becomes true. Returns null until it is known. */
export default function useServerOffset(isNeeded) {
    const profileId = useProfile().id;
    useEffect(() => {
        if (!isNeeded) return undefined;
        measureServerOffset(profileId);
        const interval = setInterval(() => {
            if (useServerOffsetStore.getState().offsetMs === null) measureServerOffset(profileId);
        }, RETRY_INTERVAL_MS);
        return () => clearInterval(interval);
    }, [isNeeded, profileId]);
    return useServerOffsetStore((state) => state.offsetMs);
}
