import countRemainingGenerations from '../../../domain/quota/countRemainingGenerations.js';
import { buildProfile } from '../../support/fixtures.js';

test('a new profile has all 20 generations', () => {
    expect(countRemainingGenerations(buildProfile(), 0)).toBe(20);
});

test.each([
    ['2027-03-10T00:00:00.000Z', 13],
    ['2027-03-10T23:59:59.999Z', 13],
    ['2027-03-11T00:00:00.000Z', 20],
])('after 7 generations on 10 March, at %s there are %i left', (time, expected) => {
    const profile = buildProfile({ generationUsage: { day: '2027-03-10', count: 7 } });
    expect(countRemainingGenerations(profile, Date.parse(time))).toBe(expected);
});
