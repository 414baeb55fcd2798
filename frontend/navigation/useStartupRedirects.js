import { useEffect } from 'react';
import { findRunningAttempt } from '../stores/attemptStore';
import { useDeviceStore } from '../stores/persistence/persistedStores';
import { openDuelScreen } from './duelNavigation';
import navigationRef from './navigationRef';

function reopenRunningAttempt() {
    const runningAttempt = findRunningAttempt();
    if (!runningAttempt) return;

    // Android redelivers the original link when it restarts a killed app from Recents.
    const params = { shareCode: runningAttempt.shareCode };
    const route = navigationRef.getRootState().routes.at(-1);
    const isOwnDuel = route.name === 'Duel' && route.params.shareCode === params.shareCode;
    if (route.name !== 'Root' && !isOwnDuel) return;

    navigationRef.navigate('Duel', params);
    navigationRef.navigate('Timer', params);
}

/** Once `isAccountReady`, returns the athlete to an unfinished join or a running clock. */
export default function useStartupRedirects(isAccountReady) {
    useEffect(() => {
        if (!isAccountReady) return;
        const { pendingJoinCode } = useDeviceStore.getState();
        if (pendingJoinCode) {
            openDuelScreen('Duel', pendingJoinCode);
        } else reopenRunningAttempt();
    }, [isAccountReady]);
}
