import { DAY_MS } from '../time/units.js';

/** Returns the time 24 h before `deadline`, or null for a duel that lasts 24 h or less. */
export default function getReminderTime(createdAt, deadline) {
    const remindAt = deadline - DAY_MS;
    return remindAt > createdAt ? remindAt : null;
}
