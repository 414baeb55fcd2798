import formatScore from '../scores/formatScore.js';
import describeChallenge from './describeChallenge.js';
import { buildDuelLink } from './shareCode.js';

const LISTED_ROW_COUNT = 3;

export default function buildResultMessage(board, linkOrigin, now) {
    const { workout, shareCode } = board.duel;
    const rankingLines = board.rows
        .filter(({ score }) => score)
        .slice(0, LISTED_ROW_COUNT)
        .map(({ rank, name, score }) => `${rank}. ${name} · ${formatScore(workout, score)}`);
    return [
        `${workout.title}: ${describeChallenge(board, now).headline}`,
        ...rankingLines,
        buildDuelLink(linkOrigin, shareCode),
    ].join('\n');
}
