import { AppState } from 'react-native';
import { getNextTickDelayMs } from '../../domain/clock/attemptState';
import { getSteadyNow } from './timeSource';

/** Calls `onTick(now)` at each second boundary of `attempt` and on a return to the foreground. */
export default function subscribeToTicks(attempt, onTick) {
    let timer;

    function runTick() {
        const now = getSteadyNow();
        const delayMs = getNextTickDelayMs(attempt, now);
        clearTimeout(timer);
        if (delayMs !== null) timer = setTimeout(runTick, delayMs);
        onTick(now);
    }

    const subscription = AppState.addEventListener('change', runTick);
    runTick();
    return () => {
        clearTimeout(timer);
        subscription.remove();
    };
}
