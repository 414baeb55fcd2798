import { useEffect } from 'react';
import { getPhase } from '../../domain/clock/attemptState';
import { useAttemptStore, useDeviceStore } from '../stores/persistence/persistedStores';
import { getSteadyNow } from '../stores/timeSource';
import navigationRef from './navigationRef';

function reopenRunningAttempt() {
    const runningAttempt = Object.values(useAttemptStore.getState().attempts).find((attempt) =>
        ['getSet', 'running'].includes(getPhase(attempt, getSteadyNow())),
    );
    const wasOpenedByLink = navigationRef.getRootState().routes.length > 1;
    if (!runningAttempt || wasOpenedByLink) return;

    const params = { shareCode: runningAttempt.shareCode };
    navigationRef.navigate('Duel', params);
    navigationRef.navigate('Timer', params);
}

/** Once `isAccountReady`, returns the athlete to an unfinished join or a running clock. */
export default function useStartupRedirects(isAccountReady) {
    useEffect(() => {
        if (!isAccountReady) return;
        const { pendingJoinCode } = useDeviceStore.getState();
        if (pendingJoinCode)
            navigationRef.navigate('Duel', { shareCode: pendingJoinCode }, { pop: true });
        else reopenRunningAttempt();
    }, [isAccountReady]);
}
