import judgeScoreBadges, { isScoreJudged } from '../badges/judgeScoreBadges.js';
import judgeWinBadges from '../badges/judgeWinBadges.js';

// A judged score is not judged again, because the athlete's UTC offset may have changed since.
const hasUnjudgedScore = ({ participant, score }) =>
    score !== null && !isScoreJudged(participant, score);

const isDefeatedHost = (duel, { participant, outcome }) =>
    participant.profileId === duel.hostId && outcome === 'loss';

/** Returns whether judgeFinalBadges needs the `profile` of `standing`. */
export function requiresProfile(duel, standing) {
    return (
        standing.outcome === 'win' || isDefeatedHost(duel, standing) || hasUnjudgedScore(standing)
    );
}

function getScoreBadges({ workout }, standing) {
    const { participant, score, profile } = standing;
    if (!profile || !hasUnjudgedScore(standing)) return participant.badges;
    const { utcOffsetMin } = profile;
    return judgeScoreBadges({ workout, participant, score, utcOffsetMin }).badges;
}

/** Returns `standings`, each with the `badges` that its athlete holds in `duel` at the close. */
export default function judgeFinalBadges(duel, standings) {
    const hostStanding = standings.find((standing) => isDefeatedHost(duel, standing));
    const getWinBadges = ({ outcome, profile }) =>
        outcome === 'win' && profile ? judgeWinBadges(profile, hostStanding?.profile ?? null) : [];

    return standings.map((standing) => ({
        ...standing,
        badges: [...getWinBadges(standing), ...getScoreBadges(duel, standing)],
    }));
}
