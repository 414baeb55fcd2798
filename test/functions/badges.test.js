import { clearDatabase, dumpDatabase } from './support/isolatedProject.js';
import { HOUR_MS } from '../../domain/time/units.js';
import closeDuel from '../../functions/closing/closeDuel.js';
import handleScoreWritten from '../../functions/scores/handleScoreWritten.js';
import {
    NOW,
    readCollection,
    readDocument,
    seedDuel,
    seedProfiles,
    seedScores,
    updateDocument,
} from './support/documents.js';
import { writeScore } from './support/events.js';

const FIVE_PM_UTC = NOW + 5 * HOUR_MS;
const MIDNIGHT_UTC = NOW + 12 * HOUR_MS;
let duel;

beforeEach(async () => {
    await clearDatabase();
    await seedProfiles(['host', 'guest', 'other']);
    duel = await seedDuel(['host', 'guest', 'other']);
});

/** Asserts that the leaderboard row and the profile's awards both hold exactly `expectedCodes`. */
async function expectBadges(profileId, expectedCodes) {
    const { badges } = await readDocument(`${duel.path}/participants/${profileId}`);
    const awards = await readCollection(`profiles/${profileId}/badgeAwards`);
    expect(badges.toSorted()).toEqual(expectedCodes);
    expect(awards.map(({ badgeCode }) => badgeCode)).toEqual(expectedCodes);
}

test('a score badge is awarded at submit, before the duel closes', async () => {
    await handleScoreWritten(await writeScore(duel, 'guest', { timeSec: 479 }));
    expect(await readDocument(`profiles/guest/badgeAwards/under-80_${duel.id}`)).toEqual({
        profileId: 'guest',
        badgeCode: 'under-80',
        duelId: duel.id,
        awardedAt: NOW,
    });
});

test('R4: 17:00 UTC earns the night badge in UTC+5:30 and not in UTC+0', async () => {
    await updateDocument('profiles/guest', { utcOffsetMin: 330 });
    await handleScoreWritten(await writeScore(duel, 'guest', { submittedAt: FIVE_PM_UTC }));
    await handleScoreWritten(await writeScore(duel, 'host', { submittedAt: FIVE_PM_UTC }));

    await expectBadges('guest', ['night']);
    await expectBadges('host', []);
});

describe.each([[[0, 1, 2]], [[0, 2, 1]], [[1, 0, 2]], [[1, 2, 0]], [[2, 0, 1]], [[2, 1, 0]]])(
    'three submissions handled in the order %j',
    (order) => {
        async function handleSubmissions(timesSec) {
            const events = [];
            for (const [index, submittedAt] of [NOW, MIDNIGHT_UTC, NOW + 24 * HOUR_MS].entries()) {
                events.push(
                    await writeScore(duel, 'guest', { timeSec: timesSec[index], submittedAt }),
                );
            }
            for (const index of order) await handleScoreWritten(events[index]);
            return events;
        }

        test('withdraw under 80% when the last does not qualify, and keep night', async () => {
            await handleSubmissions([400, 300, 480]);
            await expectBadges('guest', ['night']);
        });

        test('award under 80% when the last qualifies', async () => {
            await handleSubmissions([400, 500, 479]);
            await expectBadges('guest', ['night', 'under-80']);
        });

        test('change nothing when replayed', async () => {
            const events = await handleSubmissions([400, 500, 479]);
            const before = await dumpDatabase();
            await Promise.all(
                events.map((event) => handleScoreWritten({ ...event, now: NOW + HOUR_MS })),
            );
            expect(await dumpDatabase()).toEqual(before);
        });
    },
);

test('the close evaluates a score whose trigger was lost', async () => {
    await writeScore(duel, 'guest', { timeSec: 479, submittedAt: MIDNIGHT_UTC });
    await closeDuel(duel.id, duel.deadline);
    await expectBadges('guest', ['night', 'under-80']);
});

test('changing time zone between the score and the close earns no night badge', async () => {
    await seedScores(duel, { host: 600 });
    await handleScoreWritten(await writeScore(duel, 'guest', { submittedAt: FIVE_PM_UTC }));
    await updateDocument('profiles/guest', { utcOffsetMin: 330 });
    await closeDuel(duel.id, duel.deadline);
    await expectBadges('guest', ['first-win']);
});

test.each([
    [0, 0, ['first-win']],
    [0, 1, ['first-win', 'giant-slayer']],
    [1, 1, []],
    [4, 5, ['five-wins', 'giant-slayer']],
])(
    'a guest with %i wins who beats a host with %i earns %j',
    async (guestWins, hostWins, expectedCodes) => {
        await updateDocument('profiles/guest', { wins: guestWins });
        await updateDocument('profiles/host', { wins: hostWins });
        await seedScores(duel, { guest: 500, other: 550, host: 600 });
        await closeDuel(duel.id, NOW);

        await expectBadges('guest', expectedCodes);
        await expectBadges('other', []);
    },
);

test.each([
    ['the host did not score', 'guest', { guest: 500, other: 550 }],
    ['the host wins', 'host', { host: 500, other: 550 }],
])('there is no giant-slayer when %s', async (_, winnerId, timeSecByProfileId) => {
    for (const [profileId, wins] of Object.entries({ guest: 1, host: 7, other: 9 })) {
        await updateDocument(`profiles/${profileId}`, { wins });
    }
    await seedScores(duel, timeSecByProfileId);
    await closeDuel(duel.id, duel.deadline);
    await expectBadges(winnerId, []);
});
