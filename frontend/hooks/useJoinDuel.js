import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { joinDuel } from '../../backend/data';
import { clearPendingJoin, setPendingJoin } from '../stores/pendingJoin';
import { useDeviceStore } from '../stores/persistence/persistedStores';
import { useProfile, useSessionStore } from '../stores/sessionStore';
import useAsyncAction from './useAsyncAction';

/** Joins `shareCode`. The request is saved first, so it survives sign-up and a restart. */
export default function useJoinDuel(shareCode) {
    const navigation = useNavigation();
    const profile = useProfile();
    const isRequested = useDeviceStore((state) => state.pendingJoinCode === shareCode);
    const { run, isBusy, errorMessage } = useAsyncAction(() =>
        joinDuel(shareCode, profile).finally(clearPendingJoin),
    );

    const canJoin = isRequested && profile !== null;
    const runJoin = useEffectEvent(run);
    useEffect(() => {
        if (canJoin) runJoin();
    }, [canJoin]);

    // Returning here while signed out means that the athlete backed out of sign-up.
    useEffect(
        () =>
            navigation.addListener('focus', () => {
                if (navigation.isFocused() && useSessionStore.getState().status === 'signedOut') {
                    clearPendingJoin();
                }
            }),
        [navigation],
    );

    function requestJoin() {
        if (!profile) navigation.navigate('SignUp');
        setPendingJoin(shareCode);
    }

    return { requestJoin, isBusy, errorMessage };
}
