import evaluateWinBadges from '../../../domain/badges/evaluateWinBadges.js';

test.each([
    [0, ['first-win']],
    [1, []],
    [3, []],
    [4, ['five-wins']],
    [5, []],
])('a win after %i earlier wins earns %j', (wins, expected) => {
    expect(evaluateWinBadges({ wins }, null)).toEqual(expected);
});

test.each([
    [1, []],
    [2, []],
    [3, ['giant-slayer']],
])('with 2 wins, beating a host who has %i earns %j', (hostWins, expected) => {
    expect(evaluateWinBadges({ wins: 2 }, { wins: hostWins })).toEqual(expected);
});
