import { getPhase } from '../../domain/clock/attemptState';
import omitKey from './omitKey';
import { useAttemptStore } from './persistence/persistedStores';
import { getSteadyNow, saveClockCheckpoint } from './timeSource';

export const useAttempt = (shareCode) => useAttemptStore((state) => state.attempts[shareCode]);

export function findRunningAttempt() {
    return Object.values(useAttemptStore.getState().attempts).find((attempt) =>
        ['getSet', 'running'].includes(getPhase(attempt, getSteadyNow())),
    );
}

/** Saves `attempt` and drops the score draft, which was derived from the previous state. */
export function saveAttempt(attempt) {
    saveClockCheckpoint();
    useAttemptStore.setState(({ attempts, scoreDrafts }) => ({
        attempts: { ...attempts, [attempt.shareCode]: attempt },
        scoreDrafts: omitKey(scoreDrafts, attempt.shareCode),
    }));
}

/** Applies a `(attempt, now) => attempt` transition, and returns whether it changed the attempt. */
export function applyTransition(shareCode, transition) {
    const attempt = useAttemptStore.getState().attempts[shareCode];
    const nextAttempt = attempt && transition(attempt, getSteadyNow());
    if (nextAttempt === attempt) return false;
    saveAttempt(nextAttempt);
    return true;
}

export function removeAttempt(shareCode) {
    useAttemptStore.setState(({ attempts, scoreDrafts }) => ({
        attempts: omitKey(attempts, shareCode),
        scoreDrafts: omitKey(scoreDrafts, shareCode),
    }));
}

export const getScoreDraft = (shareCode) => useAttemptStore.getState().scoreDrafts[shareCode];

export function saveScoreDraft(shareCode, values) {
    useAttemptStore.setState(({ scoreDrafts }) => ({
        scoreDrafts: { ...scoreDrafts, [shareCode]: values },
    }));
}
