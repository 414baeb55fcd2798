import { MAX_SCORE_ROUNDS } from '../limits.js';
import { SECOND_MS } from '../time/units.js';
import { FOR_TIME } from '../workouts/constants.js';
import { getElapsedMs, getPhase } from './attemptState.js';

// An attempt holds timestamps only. Each transition is `(attempt, now) => attempt`, and returns
// the same object when it does not apply.

export const GET_SET_MS = 10 * SECOND_MS;
export const COUNTDOWN_SEC = 3;
export const MIN_ROUND_MS = 700;

function createAttempt({ shareCode, workout }, timing) {
    return { shareCode, workout, ...timing, pausedAt: null, stop: null, splitsMs: [] };
}

export function createSoloAttempt(duel, now) {
    return createAttempt(duel, { mode: 'solo', sessionId: null, startAt: now + GET_SET_MS });
}

/** `serverOffsetMs` is server time minus the device time that later transitions receive. */
export function createLiveAttempt(duel, serverOffsetMs) {
    const startAt = duel.liveStartAt - serverOffsetMs;
    return createAttempt(duel, { mode: 'live', sessionId: duel.liveSessionId, startAt });
}

export function skipToCountdown(attempt, now) {
    const startAt = now + COUNTDOWN_SEC * SECOND_MS;
    return attempt.mode === 'solo' && startAt < attempt.startAt ? { ...attempt, startAt } : attempt;
}

export function pauseAttempt(attempt, now) {
    const canPause = attempt.mode === 'solo' && getPhase(attempt, now) === 'running';
    return canPause ? { ...attempt, pausedAt: now } : attempt;
}

export function resumeAttempt(attempt, now) {
    if (getPhase(attempt, now) !== 'paused') return attempt;
    return { ...attempt, startAt: attempt.startAt + now - attempt.pausedAt, pausedAt: null };
}

export function isFinalRound({ workout, splitsMs }) {
    return workout.format === FOR_TIME && splitsMs.length === workout.rounds - 1;
}

function stopAttempt(attempt, now, isFinished) {
    if (!['running', 'paused'].includes(getPhase(attempt, now))) return attempt;
    return { ...attempt, stop: { at: attempt.pausedAt ?? now, isFinished } };
}

export const finishAttempt = (attempt, now) => stopAttempt(attempt, now, true);
export const stopAttemptEarly = (attempt, now) => stopAttempt(attempt, now, false);

/** Reverts Done or an early stop. The time in between counts, as if the clock had never stopped. */
export function undoStop(attempt) {
    return attempt.stop ? { ...attempt, stop: null } : attempt;
}

/** Records a split. Completing the final round of a For Time workout finishes the attempt. */
export function countRound(attempt, now) {
    const { splitsMs } = attempt;
    const elapsedMs = getElapsedMs(attempt, now);
    const isDoubleTap = elapsedMs - (splitsMs.at(-1) ?? 0) < MIN_ROUND_MS;
    if (getPhase(attempt, now) !== 'running' || isDoubleTap) return attempt;
    if (isFinalRound(attempt)) return finishAttempt(attempt, now);
    if (splitsMs.length === MAX_SCORE_ROUNDS) return attempt;
    return { ...attempt, splitsMs: [...splitsMs, elapsedMs] };
}

export function undoRound(attempt, now) {
    if (attempt.splitsMs.length === 0 || getPhase(attempt, now) === 'ended') return attempt;
    return { ...attempt, splitsMs: attempt.splitsMs.slice(0, -1) };
}
