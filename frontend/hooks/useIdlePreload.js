import { useEffect } from 'react';
import { loadOperations } from '../../backend/data';
import { preloadScreens } from '../navigation/lazyScreens';
import cacheAppFiles from '../platform/cacheAppFiles';
import { useIsOnline } from '../stores/networkStore';

// Gives the first screen's own data the connection to itself.
const PRELOAD_DELAY_MS = 1000;

async function preloadRemainingCode() {
    await Promise.allSettled([loadOperations()]);
    await preloadScreens();
    cacheAppFiles();
}

/** Loads the rest of the app, one part at a time, after the first screen and after a reconnect. */
export default function useIdlePreload() {
    const isOnline = useIsOnline();
    useEffect(() => {
        if (!isOnline) return undefined;
        const timer = setTimeout(preloadRemainingCode, PRELOAD_DELAY_MS);
        return () => clearTimeout(timer);
    }, [isOnline]);
}
