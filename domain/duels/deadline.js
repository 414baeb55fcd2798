import dayjs from 'dayjs';
import formatCount from '../text/formatCount.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units.js';

/** Adds elapsed hours, not calendar days, so the deadline is independent of any time zone. */
export function computeDeadline(now, deadlineHours) {
    return now + deadlineHours * HOUR_MS;
}

/** Formats `deadline` in the device's time zone: "Tue 12 Jan, 18:00". */
export function formatDeadline(deadline) {
    return dayjs(deadline).format('ddd D MMM, HH:mm');
}

/** Formats the time from `now` to `deadline`: "5 days", "18 h" or "45 min". */
export function formatTimeLeft(deadline, now) {
    const remainingMs = deadline - now;
    if (remainingMs >= 2 * DAY_MS) return formatCount(Math.round(remainingMs / DAY_MS), 'day');
    if (remainingMs >= 2 * HOUR_MS) return `${Math.round(remainingMs / HOUR_MS)} h`;
    return `${Math.max(1, Math.floor(remainingMs / MINUTE_MS))} min`;
}

export function canFinishByDeadline(duel, startAt) {
    return startAt + duel.workout.durationSec * SECOND_MS <= duel.deadline;
}
