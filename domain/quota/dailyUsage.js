import { DAY_MS } from '../time/units.js';

/** Formats `now` as "YYYY-MM-DD" in UTC. */
export function getUtcDay(now) {
    return new Date(now).toISOString().slice(0, 10);
}

/** Returns today's count from `usage`, which is `{ day, count }` or undefined before first use. */
export function getUsedCount(usage, now) {
    return usage?.day === getUtcDay(now) ? usage.count : 0;
}

/** Returns the next UTC midnight after `now`. */
export function getResetTime(now) {
    return (Math.floor(now / DAY_MS) + 1) * DAY_MS;
}
