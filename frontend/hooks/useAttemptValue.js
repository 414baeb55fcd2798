import { useCallback, useSyncExternalStore } from 'react';
import subscribeToTicks from '../stores/subscribeToTicks';
import { getSteadyNow } from '../stores/timeSource';

/** Returns `selectValue(attempt, now)`, a primitive, and re-renders only when it changes. */
export default function useAttemptValue(attempt, selectValue) {
    const subscribe = useCallback((onChange) => subscribeToTicks(attempt, onChange), [attempt]);
    return useSyncExternalStore(subscribe, () => selectValue(attempt, getSteadyNow()));
}
