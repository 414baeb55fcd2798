import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { create } from 'zustand';
import { disconnect, reconnect } from '../../backend/data';

const useNetworkStore = create(() => ({ isOnline: true, type: null }));

export const useIsOnline = () => useNetworkStore((state) => state.isOnline);

function applyNetworkState({ isConnected, type }) {
    const isOnline = isConnected !== false;
    const previous = useNetworkStore.getState();
    const hasNewConnection =
        !previous.isOnline || (previous.type !== null && previous.type !== type);
    // On a phone, Firestore has no connectivity monitor and would wait out a backoff of up to 60 s.
    if (isOnline && hasNewConnection) reconnect();
    if (!isOnline && previous.isOnline) disconnect();
    useNetworkStore.setState({ isOnline, type });
}

export function watchNetwork() {
    getNetworkStateAsync().then(applyNetworkState);
    const subscription = addNetworkStateListener(applyNetworkState);
    return () => subscription.remove();
}
