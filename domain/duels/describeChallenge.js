import formatScore from '../scores/formatScore.js';
import formatCount from '../text/formatCount.js';
import { formatTimeLeft } from './deadline.js';
import { getEffectiveStatus } from './duelStatus.js';

export const UNAVAILABLE_MESSAGE = 'This duel is no longer available.';

function describeActiveDuel({ duel, rows, participantCount }, status, now) {
    const attendance = `${formatCount(participantCount, 'athlete is', 'athletes are')} in.`;
    const target = rows[0]?.score
        ? `The score to beat is ${formatScore(duel.workout, rows[0].score)}.`
        : 'Be the first on the board.';
    return {
        statusLabel:
            status === 'live' ? 'Live now' : `Closes in ${formatTimeLeft(duel.deadline, now)}`,
        headline: `${duel.hostName} challenges you`,
        summary: `${attendance} ${target}`,
    };
}

function describeClosedDuel({ duel, rows, scoreCount }) {
    const winner = rows.find(({ isWinner }) => isWinner);
    if (!winner) {
        return {
            statusLabel: 'Final',
            headline: 'No contest',
            summary: 'This duel closed with fewer than 2 scores.',
        };
    }
    const winningScore = winner.score
        ? ` The winning score was ${formatScore(duel.workout, winner.score)}.`
        : '';
    return {
        statusLabel: 'Final',
        headline: `${winner.name} wins`,
        summary: `${formatCount(scoreCount, 'athlete')} scored.${winningScore}`,
    };
}

/** Returns the `statusLabel`, `headline` and `summary` that introduce `board` at `now`. */
export default function describeChallenge(board, now) {
    const status = getEffectiveStatus(board.duel, now);
    if (status === 'closed') return describeClosedDuel(board);
    if (status === 'expired') {
        return {
            statusLabel: 'Time’s up',
            headline: 'This duel is over',
            summary: 'The deadline has passed. The final result is on its way.',
        };
    }
    return describeActiveDuel(board, status, now);
}
