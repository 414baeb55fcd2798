import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { create } from 'zustand';
import LoadingState from '../components/common/LoadingState';
import StateMessage from '../components/common/StateMessage';

/**
 * Creates a screen whose code loads on first use or through its `preload` function. Unlike
 * React.lazy, it can retry a download that failed offline.
 */
export default function createLazyScreen(importModule, exportName = 'default') {
    const useLoadState = create(() => ({ LoadedScreen: null, hasFailed: false }));

    async function loadScreen() {
        useLoadState.setState({ hasFailed: false });
        try {
            useLoadState.setState({ LoadedScreen: (await importModule())[exportName] });
        } catch (error) {
            console.warn('Failed to load a screen module.', error);
            useLoadState.setState({ hasFailed: true });
        }
    }

    function LazyScreen(props) {
        const LoadedScreen = useLoadState((state) => state.LoadedScreen);
        const hasFailed = useLoadState((state) => state.hasFailed);
        useEffect(() => {
            loadScreen();
        }, []);

        if (LoadedScreen) return <LoadedScreen {...props} />;
        if (!hasFailed) return <LoadingState />;
        return (
            <StateMessage
                icon={WifiOff}
                title="No connection"
                message="This screen hasn’t been downloaded yet."
                action={{ label: 'Try again', onPress: loadScreen }}
            />
        );
    }

    LazyScreen.preload = loadScreen;
    return LazyScreen;
}
