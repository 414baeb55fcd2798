import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

// The system can refuse the lock, as in battery saver mode. The clock stays correct without it.
const ignoreError = () => {};

/** Unlike useKeepAwake, requests the lock again after the background, where the system releases it. */
export default function useKeepScreenAwake() {
    const tag = useId();
    useEffect(() => {
        const requestLock = () => activateKeepAwakeAsync(tag).catch(ignoreError);
        requestLock();
        const subscription = AppState.addEventListener(
            'change',
            (state) => state === 'active' && requestLock(),
        );
        return () => {
            subscription.remove();
            deactivateKeepAwake(tag).catch(ignoreError);
        };
    }, [tag]);
}
