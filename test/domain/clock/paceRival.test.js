import { comparePace, findPaceRival } from '../../../domain/clock/paceRival.js';

const MIKA = { name: 'Mika', splitsSec: [100, 210] };

test.each([
    [[94], '0:06 ahead of Mika'],
    [[94, 275], '1:05 behind Mika'],
    [[100], 'Level with Mika'],
    [[90, 180, 270], 'Past Mika’s last split'],
])('splits %j read "%s"', (splitsSec, expectedText) => {
    expect(comparePace(splitsSec, MIKA).text).toBe(expectedText);
});

test('there is no comparison before the first round', () => {
    expect(comparePace([], MIKA)).toBeNull();
});

test('the rival is the best other athlete who has splits', () => {
    const rows = ['Rowan', 'Jo', 'Mika', 'Tess'].map((name) => ({
        profileId: name,
        name,
        score: {},
    }));
    const splitsByName = { Rowan: [90], Jo: [], Mika: MIKA.splitsSec, Tess: [130] };
    const scoreDetails = Object.entries(splitsByName).map(([profileId, splitsSec]) => ({
        profileId,
        splitsSec,
    }));
    expect(findPaceRival(rows, scoreDetails, 'Rowan')).toEqual(MIKA);
});
