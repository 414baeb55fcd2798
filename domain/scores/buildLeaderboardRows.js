import rankScores from './rankScores.js';
import { isSameResult } from './scoreResult.js';

const DELETED_PROFILE_NAME = 'Former athlete';

function getTieReason(score, nextScore) {
    if (!score || !nextScore || !isSameResult(score, nextScore)) return null;
    return score.submittedAt === nextScore.submittedAt ? 'tie: won the draw' : 'tie: posted first';
}

function getProvisionalRanks(workout, participants, scoreByProfileId) {
    const scores = participants.map(({ profileId }) => scoreByProfileId.get(profileId));
    const rankedScores = rankScores(workout, scores.filter(Boolean));
    return new Map(rankedScores.map(({ profileId }, index) => [profileId, index + 1]));
}

function compareRows(first, second) {
    if (first.rank !== null && second.rank !== null) return first.rank - second.rank;
    if (first.rank === second.rank) return first.joinedAt - second.joinedAt;
    return first.rank === null ? 1 : -1;
}

/**
 * Returns one row per participant, ranked rows first, then unscored rows in joining order.
 * A closed duel uses the stored `finalRank`, so a deleted account never moves the crown.
 */
export default function buildLeaderboardRows({ duel, participants, scores }) {
    const isClosed = duel.status === 'closed';
    const scoreByProfileId = new Map(scores.map((score) => [score.profileId, score]));
    const provisionalRanks = getProvisionalRanks(duel.workout, participants, scoreByProfileId);

    const rows = participants
        .map(({ profileId, name, badges, joinedAt, finalRank }) => ({
            key: profileId ?? `former-${finalRank}`,
            profileId,
            name: name ?? DELETED_PROFILE_NAME,
            badges,
            joinedAt,
            score: scoreByProfileId.get(profileId) ?? null,
            rank: isClosed ? finalRank : (provisionalRanks.get(profileId) ?? null),
        }))
        .sort(compareRows);

    const hasWinner = isClosed && rows[1]?.rank === 2;
    return rows.map((row, index) => ({
        ...row,
        isWinner: hasWinner && row.rank === 1,
        tieReason: getTieReason(row.score, rows[index + 1]?.score),
    }));
}
