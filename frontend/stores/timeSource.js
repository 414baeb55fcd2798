import { create } from 'zustand';
import advanceSteadyClock from '../../domain/clock/advanceSteadyClock';
import { useClockCheckpointStore } from './persistence/persistedStores';

let steadyClock = null;

/** `offsetMs` is server time minus steady time, or null until it has been measured. */
export const useServerOffsetStore = create(() => ({ offsetMs: null }));

/** Returns device time in epoch milliseconds, corrected so that it never moves backwards. */
export function getSteadyNow() {
    const previous = steadyClock ?? useClockCheckpointStore.getState();
    steadyClock = advanceSteadyClock(previous, {
        wallTime: Date.now(),
        monotonicTime: performance.now(),
    });
    return steadyClock.steadyTime;
}

/** Saves the steady time, which bounds what an attempt loses if the clock is set back while the app is closed. */
export function saveClockCheckpoint() {
    const steadyTime = getSteadyNow();
    useClockCheckpointStore.setState({ steadyTime, correctionMs: steadyClock.correctionMs });
}

/** Returns the best estimate of server time: the device's own until an offset has been measured. */
export function getServerNow() {
    const { offsetMs } = useServerOffsetStore.getState();
    return offsetMs === null ? Date.now() : getSteadyNow() + offsetMs;
}
