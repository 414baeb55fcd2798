import judgeWinBadges from '../../../domain/badges/judgeWinBadges.js';

test.each([
    [0, ['first-win']],
    [1, []],
    [3, []],
    [4, ['five-wins']],
    [5, []],
])('a win after %i earlier wins earns %j', (wins, expected) => {
    expect(judgeWinBadges({ wins }, null)).toEqual(expected);
});

test.each([
    [1, []],
    [2, []],
    [3, ['giant-slayer']],
])('with 2 wins, beating a host who has %i earns %j', (hostWins, expected) => {
    expect(judgeWinBadges({ wins: 2 }, { wins: hostWins })).toEqual(expected);
});
