// Smaller disagreements between the two clocks are rounding or gradual time synchronisation.
const BACKWARD_JUMP_THRESHOLD_MS = 250;

/**
 * Advances a clock that follows wall time but absorbs any backward jump into `correctionMs`.
 * Monotonic time alone cannot drive an attempt: it stops while a phone sleeps and restarts with the
 * app. `previous.monotonicTime` is absent for a checkpoint from an earlier run.
 */
export default function advanceSteadyClock(previous, { wallTime, monotonicTime }) {
    const monotonicElapsedMs = monotonicTime - (previous.monotonicTime ?? monotonicTime);
    const earliestSteadyTime = previous.steadyTime + monotonicElapsedMs;
    const jumpMs = Math.round(earliestSteadyTime - (wallTime + previous.correctionMs));
    const correctionMs = previous.correctionMs + (jumpMs > BACKWARD_JUMP_THRESHOLD_MS ? jumpMs : 0);
    const steadyTime = Math.max(wallTime + correctionMs, previous.steadyTime);
    return { steadyTime, correctionMs, monotonicTime };
}
