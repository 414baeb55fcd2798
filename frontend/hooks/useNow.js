import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getServerNow, useServerOffsetStore } from '../stores/timeSource';

const REFRESH_INTERVAL_MS = 2000;

/** Returns the estimated server time, refreshed often enough for deadlines and timeouts. */
export default function useNow() {
    const [now, setNow] = useState(getServerNow);
    // A covered screen does not refresh, which keeps its renders out of the clock's ticks.
    useFocusEffect(
        useCallback(() => {
            const refreshNow = () => setNow(getServerNow());
            refreshNow();
            const interval = setInterval(refreshNow, REFRESH_INTERVAL_MS);
            const unsubscribe = useServerOffsetStore.subscribe(refreshNow);
            return () => {
                clearInterval(interval);
                unsubscribe();
            };
        }, []),
    );
    return now;
}
