import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { create } from 'zustand';
import { reconnect } from '../../backend/data';

export const useNetworkStore = create(() => ({ isOnline: true }));

export const useIsOnline = () => useNetworkStore((state) => state.isOnline);

function applyNetworkState({ isConnected }) {
    const isOnline = isConnected !== false;
    // On a phone, Firestore has no connectivity monitor and would wait out a backoff of up to 60 s.
    if (isOnline && !useNetworkStore.getState().isOnline) reconnect();
    useNetworkStore.setState({ isOnline });
}

export function watchNetwork() {
    getNetworkStateAsync().then(applyNetworkState);
    const subscription = addNetworkStateListener(applyNetworkState);
    return () => subscription.remove();
}
