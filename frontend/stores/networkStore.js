import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { create } from 'zustand';
import { restartNetwork, suspendNetwork } from '../../backend/data';

const useNetworkStore = create(() => ({ isOnline: true, type: null }));

export const useIsOnline = () => useNetworkStore((state) => state.isOnline);

function applyNetworkState({ isConnected, type }) {
    const isOnline = isConnected !== false;
    const previous = useNetworkStore.getState();
    const hasNewConnection =
        !previous.isOnline || (previous.type !== null && previous.type !== type);
    // On a phone, Firestore has no connectivity monitor and would wait out a backoff of up to 60 s.
    if (isOnline && hasNewConnection) restartNetwork();
    if (!isOnline && previous.isOnline) suspendNetwork();
    useNetworkStore.setState({ isOnline, type });
}

/** Reads the state again. Android sends no event when it unblocks a background app's network. */
export async function refreshNetworkState() {
    applyNetworkState(await getNetworkStateAsync());
}

/** Like refreshNetworkState, but restarts Firestore's connection even on an unchanged network. */
export async function retryConnection() {
    await refreshNetworkState();
    if (useNetworkStore.getState().isOnline) restartNetwork();
}

export function watchNetwork() {
    refreshNetworkState();
    const subscription = addNetworkStateListener(applyNetworkState);
    return () => subscription.remove();
}
