import { useMemo } from 'react';
import { getElapsedSec } from '../../../domain/clock/clockDisplay';
import useAttemptValue from '../useAttemptValue';

// A render reaches the screen about two frames later.
const DISPLAY_LATENCY_MS = 33;

/** Returns the elapsed seconds of `attempt` as they will be when this render is visible. */
export default function useDisplayedSec(attempt) {
    const shiftedAttempt = useMemo(() => {
        const isMoving = !attempt.stop && attempt.pausedAt === null;
        return isMoving ? { ...attempt, startAt: attempt.startAt - DISPLAY_LATENCY_MS } : attempt;
    }, [attempt]);
    return useAttemptValue(shiftedAttempt, getElapsedSec);
}
