import formatNameList from '../../../domain/text/formatNameList.js';
import { formatTimeLeft } from '../../../domain/duels/deadline.js';
import { getEffectiveStatus } from '../../../domain/duels/duelStatus.js';
import { wouldCloseDuel } from '../../../domain/scores/submissionChecks.js';
import formatOrdinal from '../../../domain/text/formatOrdinal.js';
import { DAY_MS, HOUR_MS } from '../../../domain/time/units.js';
import { buildDuel } from '../../support/fixtures.js';

const DEADLINE = 1000000;

test.each([
    [{ status: 'open' }, DEADLINE - 1, 'open'],
    [{ status: 'open' }, DEADLINE, 'expired'],
    [{ status: 'live' }, DEADLINE - 1, 'live'],
    [{ status: 'live', liveStartAt: 0 }, 719999, 'live'],
    [{ status: 'live', liveStartAt: 0 }, 720000, 'open'],
    [{ status: 'closed' }, DEADLINE, 'closed'],
])('%j at %i is %s', (fields, now, expectedStatus) => {
    expect(getEffectiveStatus(buildDuel({ deadline: DEADLINE, ...fields }), now)).toBe(
        expectedStatus,
    );
});

test.each([
    [{ participantCount: 2, scoreCount: 1 }, 2, true],
    [{ participantCount: 2, scoreCount: 1 }, 3, false],
    [{ participantCount: 3, scoreCount: 1 }, 2, false],
    [{ participantCount: 1, scoreCount: 0 }, 2, false],
])(
    'a first score on %j with %i expected closes the duel: %s',
    (counts, expectedAthletes, expected) => {
        expect(
            wouldCloseDuel(
                { ...counts, duel: buildDuel({ expectedAthletes }) },
                { score: null },
                0,
            ),
        ).toBe(expected);
    },
);

test.each([
    [7 * DAY_MS - 5, '7 days'],
    [18 * HOUR_MS, '18 h'],
    [1.5 * HOUR_MS, '90 min'],
    [5, '1 min'],
])('%i ms left reads "%s"', (remainingMs, expectedText) => {
    expect(formatTimeLeft(remainingMs, 0)).toBe(expectedText);
});

test('ranks get English suffixes', () => {
    expect([1, 2, 3, 4, 11, 21, 112].map(formatOrdinal)).toEqual([
        '1st',
        '2nd',
        '3rd',
        '4th',
        '11th',
        '21st',
        '112th',
    ]);
});

test('a long name list is shortened', () => {
    expect(formatNameList(['Jo', 'Sam', 'Tess', 'Mika', 'Rowan'])).toBe('Jo, Sam, Tess and 2 more');
});
