import { clearDatabase, dumpDatabase } from './support/isolatedProject.js';
import { createShareCode, isShareCode } from '../../domain/duels/shareCode.js';
import { DAY_MS, HOUR_MS } from '../../domain/time/units.js';
import createDuel from '../../functions/duels/createDuel.js';
import { buildDuel, buildForTimeWorkout, buildParticipant } from '../support/fixtures.js';
import { createAccount } from './support/accounts.js';
import callInParallel from './support/callInParallel.js';
import {
    NOW,
    readCollection,
    readDocument,
    seedDocuments,
    updateDocument,
} from './support/documents.js';
import { buildDuelRequest } from './support/requests.js';

// Codes are random unless a test queues one.
jest.mock('../../domain/duels/shareCode.js', () => {
    const actual = jest.requireActual('../../domain/duels/shareCode.js');
    return { ...actual, createShareCode: jest.fn(actual.createShareCode) };
});

const workout = buildForTimeWorkout();
const LINE = { name: 'Burpees', quantity: 1, unit: 'reps' };
let host;

beforeEach(async () => {
    await clearDatabase();
    host = await createAccount('Mika');
});

const callCreateDuel = (overrides, now = NOW) =>
    createDuel({ uid: host.uid, data: buildDuelRequest(overrides), now });
const exhaustQuota = () =>
    updateDocument(host.profilePath, { duelUsage: { day: '2027-03-10', count: 50 } });

test('stores an open 7-day duel under a valid share code', async () => {
    const { shareCode } = await callCreateDuel();

    expect(isShareCode(shareCode)).toBe(true);
    expect(await readDocument(`duels/${shareCode}`)).toEqual(
        buildDuel({
            shareCode,
            workout,
            workoutId: expect.any(String),
            hostId: host.profileId,
            createdAt: NOW,
            deadline: NOW + 7 * DAY_MS,
            remindAt: NOW + 6 * DAY_MS,
        }),
    );
});

test('stores the workout for its owner', async () => {
    const { shareCode } = await callCreateDuel();
    const { workoutId } = await readDocument(`duels/${shareCode}`);

    expect(await readDocument(`workouts/${workoutId}`)).toEqual({
        ...workout,
        id: workoutId,
        ownerId: host.profileId,
        createdAt: NOW,
    });
});

test('adds the host as a participant', async () => {
    const { shareCode } = await callCreateDuel();
    expect(await readCollection(`duels/${shareCode}/participants`)).toEqual([
        buildParticipant({ profileId: host.profileId, name: 'Mika', joinedAt: NOW }),
    ]);
});

test('ignores server-owned fields in the request', async () => {
    await callCreateDuel({
        hostId: 'forged',
        winnerId: 'forged',
        workout: { ...workout, ownerId: 'forged' },
    });
    expect(JSON.stringify(await dumpDatabase())).not.toContain('forged');
});

test.each([
    [1, null],
    [24, null],
    [25, NOW + HOUR_MS],
    [720, NOW + 29 * DAY_MS],
])('a duel of %i h has the reminder time %p', async (deadlineHours, remindAt) => {
    const { shareCode } = await callCreateDuel({ deadlineHours });
    expect(await readDocument(`duels/${shareCode}`)).toMatchObject({
        deadline: NOW + deadlineHours * HOUR_MS,
        remindAt,
    });
});

test.each([
    ['A duel stays open for 1 hour to 30 days.', { deadlineHours: 0 }],
    ['A duel stays open for 1 hour to 30 days.', { deadlineHours: 721 }],
    ['Choose 2 to 500 athletes.', { expectedAthletes: 1 }],
    ['Choose 2 to 500 athletes.', { expectedAthletes: 501 }],
    ['Use at most 60 characters.', { workout: { ...workout, title: 'x'.repeat(61) } }],
    ['Use at most 280 characters.', { workout: { ...workout, note: 'x'.repeat(281) } }],
    [
        'Use at most 40 characters.',
        { workout: { ...workout, lines: [{ ...LINE, name: 'x'.repeat(41) }] } },
    ],
    [
        'A workout has at most 12 movements.',
        { workout: { ...workout, lines: Array(13).fill(LINE) } },
    ],
    ['Choose 1 to 99 rounds.', { workout: { ...workout, lines: [LINE], rounds: 100 } }],
    ['Choose 1 to 180 minutes.', { workout: { ...workout, durationSec: 181 * 60 } }],
])('refuses a request past a limit with %j', async (userMessage, overrides) => {
    await expect(callCreateDuel(overrides)).rejects.toMatchObject({ details: { userMessage } });
});

test('never reuses the code of a deleted duel', async () => {
    const tombstone = { shareCode: '00000000', status: 'deleted' };
    await seedDocuments([['duels/00000000', tombstone]]);
    createShareCode.mockReturnValueOnce('00000000');
    const { shareCode } = await callCreateDuel();

    expect(createShareCode).toHaveReturnedWith('00000000');
    expect(shareCode).not.toBe('00000000');
    expect(await readDocument('duels/00000000')).toEqual(tombstone);
});

describe('a repeated requestId', () => {
    // Firestore reserves document ids of this shape.
    const requestId = '__repeated-request__';

    test('creates one duel and uses the quota once, under parallel calls', async () => {
        const { responses } = await callInParallel(10, () => callCreateDuel({ requestId }));

        expect(responses).toEqual(Array(10).fill(responses[0]));
        expect(await readCollection('duels')).toHaveLength(1);
        expect((await readDocument(host.profilePath)).duelUsage.count).toBe(1);
    });

    test('is answered even at the daily limit', async () => {
        const response = await callCreateDuel({ requestId });
        await exhaustQuota();
        expect(await callCreateDuel({ requestId })).toEqual(response);
    });

    test('from another athlete creates another duel', async () => {
        const response = await callCreateDuel({ requestId });
        host = await createAccount('Rowan9');
        expect(await callCreateDuel({ requestId })).not.toEqual(response);
    });
});

describe('the daily limit', () => {
    test('grants exactly 50 of 60 parallel calls', async () => {
        const { errorCodes } = await callInParallel(60, () => callCreateDuel());

        expect(errorCodes).toEqual(Array(10).fill('resource-exhausted'));
        expect(await readCollection('duels')).toHaveLength(50);
    });

    test('is named in the refusal', async () => {
        await exhaustQuota();
        await expect(callCreateDuel()).rejects.toThrow(
            'You’ve reached today’s limit of 50 new duels. It resets in 12 h.',
        );
    });

    test('resets at midnight UTC', async () => {
        await exhaustQuota();
        await expect(callCreateDuel({}, NOW + 12 * HOUR_MS)).resolves.toHaveProperty('shareCode');
    });
});
