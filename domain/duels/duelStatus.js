import { SECOND_MS } from '../time/units.js';

/**
 * Returns the status of `duel` at `now`, which can be ahead of the stored `duel.status`.
 * 'expired' means that the deadline has passed and the server has not yet closed the duel.
 */
export function getEffectiveStatus(duel, now) {
    if (duel.status === 'closed' || duel.status === 'deleted') return duel.status;
    if (now >= duel.deadline) return 'expired';
    if (duel.status === 'live' && duel.liveStartAt !== null) {
        return now >= duel.liveStartAt + duel.workout.durationSec * SECOND_MS ? 'open' : 'live';
    }
    return duel.status;
}

/** Returns whether `duel` accepts joins and scores at `now`. */
export function isDuelActive(duel, now) {
    return ['open', 'live'].includes(getEffectiveStatus(duel, now));
}
