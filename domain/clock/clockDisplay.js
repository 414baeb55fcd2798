import { SECOND_MS } from '../time/units.js';
import { AMRAP } from '../workouts/constants.js';
import { getElapsedMs } from './attemptState.js';

/** Formats `totalSec` as MM:SS. Minutes do not wrap into hours: 6,005 s is "100:05". */
export function formatClockDigits(totalSec) {
    const components = [Math.floor(totalSec / 60), totalSec % 60];
    return components.map((value) => String(value).padStart(2, '0')).join(':');
}

/** Returns whole elapsed seconds, rounded down: -3 while the countdown shows 3. */
export function getElapsedSec(attempt, now) {
    return Math.floor(getElapsedMs(attempt, now) / SECOND_MS);
}

export function formatElapsedDigits({ format, durationSec }, elapsedSec) {
    const runningSec = Math.max(elapsedSec, 0);
    return formatClockDigits(format === AMRAP ? durationSec - runningSec : runningSec);
}

export function getClockDigits(attempt, now) {
    return formatElapsedDigits(attempt.workout, getElapsedSec(attempt, now));
}
