import { clearDatabase, dumpDatabase } from './support/isolatedProject.js';
import planWorkout from '../../domain/coach/planWorkout.js';
import countRemainingGenerations from '../../domain/quota/countRemainingGenerations.js';
import { HOUR_MS } from '../../domain/time/units.js';
import workoutSchema from '../../domain/workouts/workoutSchema.js';
import generateWorkout from '../../functions/coach/generateWorkout.js';
import { buildAmrapWorkout } from '../support/fixtures.js';
import { createAccount } from './support/accounts.js';
import callInParallel from './support/callInParallel.js';
import countReads from './support/countReads.js';
import { NOW, readDocument, updateDocument } from './support/documents.js';
import { buildGenerationRequest } from './support/requests.js';

jest.mock('firebase-functions/logger');
// The real planner runs unless a test queues a faulty plan.
jest.mock('../../domain/coach/planWorkout.js', () =>
    jest.fn(jest.requireActual('../../domain/coach/planWorkout.js').default),
);

const MIDNIGHT = NOW + 12 * HOUR_MS;
let account;

beforeEach(async () => {
    await clearDatabase();
    account = await createAccount();
});

const callGenerateWorkout = (now = NOW) =>
    generateWorkout({ uid: account.uid, data: buildGenerationRequest(), now });

async function generateWorkouts(callCount) {
    for (let index = 0; index < callCount; index += 1) await callGenerateWorkout();
}

test('returns a valid workout that fits the request', async () => {
    const { workout } = await callGenerateWorkout();

    expect(workoutSchema.parse(workout)).toEqual(workout);
    expect(workout).toMatchObject({ ...buildGenerationRequest(), source: 'ai' });
});

test('records the use on the profile', async () => {
    const { remainingCount } = await callGenerateWorkout();
    const profile = await readDocument(account.profilePath);

    expect(profile.generationUsage).toEqual({ day: '2027-03-10', count: 1 });
    expect([remainingCount, countRemainingGenerations(profile, NOW)]).toEqual([19, 19]);
});

describe.each([
    ['invalid output', { title: 'No lines' }],
    [
        'unchecked equipment',
        buildAmrapWorkout({ lines: [{ name: 'Row', quantity: 10, unit: 'cal' }] }),
    ],
])('%s', (_, faultyPlan) => {
    test('is retried once', async () => {
        planWorkout.mockReturnValueOnce(faultyPlan);
        expect(await callGenerateWorkout()).toMatchObject({
            workout: { source: 'ai' },
            remainingCount: 19,
        });
    });

    test('twice is refused, and does not count toward the limit', async () => {
        planWorkout.mockReturnValueOnce(faultyPlan).mockReturnValueOnce(faultyPlan);
        const before = await dumpDatabase();

        await expect(callGenerateWorkout()).rejects.toMatchObject({
            details: { userMessage: 'Coach is busy, try again.' },
        });
        expect(await dumpDatabase()).toEqual(before);
    });
});

test.each([
    ['a profile that has to be read', 0],
    ['a cached profile', 1],
])('40 parallel calls on %s are granted exactly the rest of 20', async (_, usedCount) => {
    await generateWorkouts(usedCount);
    const { responses, errorCodes } = await callInParallel(40, () => callGenerateWorkout());

    expect(new Set(responses.map(({ remainingCount }) => remainingCount))).toEqual(
        new Set(Array(20 - usedCount).keys()),
    );
    expect(errorCodes).toEqual(Array(20 + usedCount).fill('resource-exhausted'));
    expect(countRemainingGenerations(await readDocument(account.profilePath), NOW)).toBe(0);
});

test('generations that another instance charged count toward the limit', async () => {
    await callGenerateWorkout();
    await updateDocument(account.profilePath, {
        generationUsage: { day: '2027-03-10', count: 20 },
    });
    await expect(callGenerateWorkout()).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('the refusal names the limit and its reset', async () => {
    await generateWorkouts(20);
    await expect(callGenerateWorkout()).rejects.toThrow(
        'You’ve reached today’s limit of 20 generations. It resets in 12 h.',
    );
});

test('the limit resets at midnight UTC', async () => {
    await generateWorkouts(20);

    await expect(callGenerateWorkout(MIDNIGHT - 1)).rejects.toMatchObject({
        code: 'resource-exhausted',
    });
    expect(await callGenerateWorkout(MIDNIGHT)).toMatchObject({ remainingCount: 19 });
});

test.each([
    ['on the same day', NOW],
    ['on a new day', MIDNIGHT],
])('a regeneration %s costs no read', async (_, now) => {
    await callGenerateWorkout();
    expect(await countReads(() => callGenerateWorkout(now))).toBe(0);
});
