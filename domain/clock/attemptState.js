import { SECOND_MS } from '../time/units.js';

const getDurationMs = (attempt) => attempt.workout.durationSec * SECOND_MS;

/** Returns the time on the clock: negative before the start, and never above the duration. */
export function getElapsedMs(attempt, now) {
    const referenceTime = attempt.stop?.at ?? attempt.pausedAt ?? now;
    return Math.min(referenceTime - attempt.startAt, getDurationMs(attempt));
}

/** Returns 'getSet', 'running', 'paused' or 'ended'. */
export function getPhase(attempt, now) {
    const elapsedMs = getElapsedMs(attempt, now);
    if (attempt.stop || elapsedMs >= getDurationMs(attempt)) return 'ended';
    if (attempt.pausedAt !== null) return 'paused';
    return elapsedMs < 0 ? 'getSet' : 'running';
}

/** Returns the delay until the displayed second changes, or null when the clock is not moving. */
export function getNextTickDelayMs(attempt, now) {
    if (['paused', 'ended'].includes(getPhase(attempt, now))) return null;
    const elapsedMs = getElapsedMs(attempt, now);
    return (Math.floor(elapsedMs / SECOND_MS) + 1) * SECOND_MS - elapsedMs;
}

/** Returns the finish time of an attempt ended with Done, and null for any other. */
export function getFinishSec(attempt) {
    if (!attempt.stop?.isFinished) return null;
    return Math.max(1, Math.floor(getElapsedMs(attempt) / SECOND_MS));
}

export function getSplitsSec(attempt) {
    return attempt.splitsMs.map((splitMs) => Math.floor(splitMs / SECOND_MS));
}
