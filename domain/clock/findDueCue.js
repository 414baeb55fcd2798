import { SECOND_MS } from '../time/units.js';
import { COUNTDOWN_SEC } from './attemptTransitions.js';

function getCueAt(durationSec, elapsedSec) {
    if (elapsedSec >= -COUNTDOWN_SEC && elapsedSec < 0) return 'countdown';
    if (elapsedSec === 0) return 'start';
    if (elapsedSec === durationSec) return 'end';
    if (elapsedSec === durationSec - 60) return 'lastMinute';
    return elapsedSec === Math.floor(durationSec / 2) ? 'halfway' : null;
}

/**
 * Returns the cue of the second that contains `now` if it began after `previousNow`, or null.
 * Cues of earlier seconds, missed during sleep, are never returned.
 */
export default function findDueCue(attempt, previousNow, now) {
    if (attempt.stop || attempt.pausedAt !== null) return null;
    const elapsedSec = Math.floor((now - attempt.startAt) / SECOND_MS);
    const dueAt = attempt.startAt + elapsedSec * SECOND_MS;
    return dueAt > previousNow ? getCueAt(attempt.workout.durationSec, elapsedSec) : null;
}
