import { MINUTE_MS } from '../time/units.js';
import { FOR_TIME } from '../workouts/constants.js';

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 4;
const FAST_FINISH_PERCENT = 80;

function isNightScore({ submittedAt }, utcOffsetMin) {
    const localHour = new Date(submittedAt + utcOffsetMin * MINUTE_MS).getUTCHours();
    return localHour >= NIGHT_START_HOUR || localHour < NIGHT_END_HOUR;
}

function isFastFinish({ format, durationSec }, { finished, timeSec }) {
    return format === FOR_TIME && finished && timeSec * 100 < durationSec * FAST_FINISH_PERCENT;
}

/**
 * Returns `participant`'s `{ badges, lastEvaluatedAt }` after the submission `score`, with the same
 * outcome for any order of submissions. Any submission at night earns "night" permanently, whereas
 * "under-80" follows the latest one. `lastEvaluatedAt` is the latest evaluated `submittedAt`.
 */
export default function evaluateScoreBadges({ workout, participant, score, utcOffsetMin }) {
    const lastEvaluatedAt = Math.max(participant.lastEvaluatedAt ?? 0, score.submittedAt);
    const hasUnder80 =
        score.submittedAt === lastEvaluatedAt
            ? isFastFinish(workout, score)
            : participant.badges.includes('under-80');
    const hasNight = participant.badges.includes('night') || isNightScore(score, utcOffsetMin);
    const badges = [hasUnder80 && 'under-80', hasNight && 'night'].filter(Boolean);
    return { badges, lastEvaluatedAt };
}

export function isScoreEvaluated(participant, score) {
    return participant.lastEvaluatedAt === score.submittedAt;
}
