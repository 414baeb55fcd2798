import { formatTimeLeft } from '../duels/deadline.js';
import { MAX_DUELS_PER_DAY, MAX_GENERATIONS_PER_DAY } from '../limits.js';
import { getResetTime } from './dailyUsage.js';

// `usageField` names the profile field that holds the quota's `{ day, count }`.
export const DUEL_QUOTA = { usageField: 'duelUsage', limit: MAX_DUELS_PER_DAY, label: 'new duels' };
export const GENERATION_QUOTA = {
    usageField: 'generationUsage',
    limit: MAX_GENERATIONS_PER_DAY,
    label: 'generations',
};

export function formatLimitMessage({ limit, label }, now) {
    const timeLeft = formatTimeLeft(getResetTime(now), now);
    return `You’ve reached today’s limit of ${limit} ${label}. It resets in ${timeLeft}.`;
}
