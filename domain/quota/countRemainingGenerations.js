import { MAX_GENERATIONS_PER_DAY } from '../limits.js';
import { getUsedCount } from './dailyUsage.js';

export default function countRemainingGenerations(profile, now) {
    return MAX_GENERATIONS_PER_DAY - getUsedCount(profile.generationUsage, now);
}
