import { REQUIRED_WINS } from './badgeDefinitions.js';

/**
 * Returns the badge codes that a win earns. Both profiles hold their `wins` before this duel, and
 * `defeatedHost` is null unless the host scored and lost.
 */
export default function evaluateWinBadges(winner, defeatedHost) {
    const winCount = winner.wins + 1;
    return [
        winCount === REQUIRED_WINS['first-win'] && 'first-win',
        winCount === REQUIRED_WINS['five-wins'] && 'five-wins',
        defeatedHost !== null && defeatedHost.wins > winner.wins && 'giant-slayer',
    ].filter(Boolean);
}
