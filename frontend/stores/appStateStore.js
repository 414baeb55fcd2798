import { AppState } from 'react-native';
import { create } from 'zustand';
import { refreshNetworkState, retryConnection } from './networkStore';

// After this long in the background, the system may have closed Firestore's sockets.
const CONNECTION_TIMEOUT_MS = 10000;
// Within this time, every listener delivers current data or reports that it is offline.
const RESYNC_DURATION_MS = 3000;

const useAppStateStore = create(() => ({ isDataStale: false }));

/** Returns whether listeners can lag behind the server, because the app is or was just suspended. */
export const useIsDataStale = () => useAppStateStore((state) => state.isDataStale);

export function watchAppState() {
    let backgroundedAt = null;
    let resyncTimer;

    function handleBackground() {
        backgroundedAt = Date.now();
        clearTimeout(resyncTimer);
        useAppStateStore.setState({ isDataStale: true });
    }

    function handleForeground() {
        if (Date.now() - backgroundedAt > CONNECTION_TIMEOUT_MS) retryConnection();
        else refreshNetworkState();
        backgroundedAt = null;
        resyncTimer = setTimeout(
            () => useAppStateStore.setState({ isDataStale: false }),
            RESYNC_DURATION_MS,
        );
    }

    const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') handleBackground();
        if (appState === 'active' && backgroundedAt !== null) handleForeground();
    });
    return () => {
        clearTimeout(resyncTimer);
        subscription.remove();
    };
}
