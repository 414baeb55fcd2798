import rankScores from '../scores/rankScores.js';

const MIN_CONTEST_SCORE_COUNT = 2;

function getOutcome(rank, scoreCount) {
    if (rank === null) return 'noScore';
    if (scoreCount < MIN_CONTEST_SCORE_COUNT) return 'noContest';
    return rank === 1 ? 'win' : 'loss';
}

/** Returns `{ participant, score, rank, outcome, scoreCount }` for each of `participants`. */
export default function buildStandings(workout, participants, scores) {
    const scoreByProfileId = new Map(scores.map((score) => [score.profileId, score]));
    const getScore = ({ profileId }) => scoreByProfileId.get(profileId) ?? null;
    const rankedScores = rankScores(workout, participants.map(getScore).filter(Boolean));
    const scoreCount = rankedScores.length;

    return participants.map((participant) => {
        const score = getScore(participant);
        const rank = score ? rankedScores.indexOf(score) + 1 : null;
        return { participant, score, rank, outcome: getOutcome(rank, scoreCount), scoreCount };
    });
}
