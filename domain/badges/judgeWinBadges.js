/**
 * Returns the badge codes that a win earns. Both profiles hold their `wins` before this duel, and
 * `defeatedHost` is null unless the host scored and lost.
 */
export default function judgeWinBadges(winner, defeatedHost) {
    const winCount = winner.wins + 1;
    return [
        winCount === 1 && 'first-win',
        winCount === 5 && 'five-wins',
        defeatedHost !== null && defeatedHost.wins > winner.wins && 'giant-slayer',
    ].filter(Boolean);
}
