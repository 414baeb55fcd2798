import evaluateScoreBadges, { isScoreEvaluated } from '../badges/evaluateScoreBadges.js';
import evaluateWinBadges from '../badges/evaluateWinBadges.js';

// A score is not evaluated twice, because the athlete's UTC offset may have changed since.
const hasUnevaluatedScore = ({ participant, score }) =>
    score !== null && !isScoreEvaluated(participant, score);

const isDefeatedHost = (duel, { participant, outcome }) =>
    participant.profileId === duel.hostId && outcome === 'loss';

/** Returns whether evaluateFinalBadges needs the `profile` of `standing`. */
export function requiresProfile(duel, standing) {
    return (
        standing.outcome === 'win' ||
        isDefeatedHost(duel, standing) ||
        hasUnevaluatedScore(standing)
    );
}

function getScoreBadges({ workout }, standing) {
    const { participant, score, profile } = standing;
    if (!profile || !hasUnevaluatedScore(standing)) return participant.badges;
    const { utcOffsetMin } = profile;
    return evaluateScoreBadges({ workout, participant, score, utcOffsetMin }).badges;
}

/** Returns `standings`, each with the `badges` that its athlete holds in `duel` at the close. */
export default function evaluateFinalBadges(duel, standings) {
    const hostStanding = standings.find((standing) => isDefeatedHost(duel, standing));
    const getWinBadges = ({ outcome, profile }) =>
        outcome === 'win' && profile
            ? evaluateWinBadges(profile, hostStanding?.profile ?? null)
            : [];

    return standings.map((standing) => ({
        ...standing,
        badges: [...getWinBadges(standing), ...getScoreBadges(duel, standing)],
    }));
}
