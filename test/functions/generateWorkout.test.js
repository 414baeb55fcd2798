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
import { NOW, readDocument } from './support/documents.js';
import { buildGenerationRequest } from './support/requests.js';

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

const generate = (usedCountHint, now = NOW) =>
    generateWorkout({ uid: account.uid, data: buildGenerationRequest({ usedCountHint }), now });

async function exhaustQuota(now = NOW) {
    for (let usedCount = 0; usedCount < 20; usedCount += 1) await generate(usedCount, now);
}

test('returns a valid workout that fits the request', async () => {
    const { workout } = await generate(0);

    expect(workoutSchema.parse(workout)).toEqual(workout);
    expect(workout).toMatchObject({ ...buildGenerationRequest(), source: 'ai' });
});

test('records the use on the profile', async () => {
    const { remainingCount } = await generate(0);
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
        expect(await generate(0)).toMatchObject({ workout: { source: 'ai' }, remainingCount: 19 });
    });

    test('twice is refused, and does not count toward the limit', async () => {
        planWorkout.mockReturnValueOnce(faultyPlan).mockReturnValueOnce(faultyPlan);
        const before = await dumpDatabase();

        await expect(generate(0)).rejects.toMatchObject({
            details: { userMessage: 'Coach is busy, try again.' },
        });
        expect(await dumpDatabase()).toEqual(before);
    });
});

test.each([
    ['no hint', () => undefined],
    ['a hint of 0', () => 0],
    ['a hint of 19', () => 19],
    ['ascending hints', (index) => index % 21],
    ['descending hints', (index) => 39 - index],
    ['malformed hints', (index) => [-1, 1.5, '3', null, 1e12][index % 5]],
])('grants exactly 20 of 40 parallel calls with %s', async (_, getHint) => {
    // A generation on the day before enables the hinted path for every call.
    await generate(0);
    const { responses, errorCodes } = await callInParallel(40, (index) =>
        generate(getHint(index), MIDNIGHT),
    );

    expect(new Set(responses.map(({ remainingCount }) => remainingCount))).toEqual(
        new Set(Array(20).keys()),
    );
    expect(errorCodes).toEqual(Array(20).fill('resource-exhausted'));
    expect(countRemainingGenerations(await readDocument(account.profilePath), MIDNIGHT)).toBe(0);
});

test('no hint gets a 21st generation', async () => {
    await exhaustQuota();
    const { errorCodes } = await callInParallel(22, generate);
    expect(errorCodes).toEqual(Array(22).fill('resource-exhausted'));
});

test('the refusal names the limit and its reset', async () => {
    await exhaustQuota();
    await expect(generate(20)).rejects.toThrow(
        'You’ve reached today’s limit of 20 generations. It resets in 12 h.',
    );
});

test('the limit resets at midnight UTC', async () => {
    await exhaustQuota();

    await expect(generate(0, MIDNIGHT - 1)).rejects.toMatchObject({ code: 'resource-exhausted' });
    expect(await generate(20, MIDNIGHT)).toMatchObject({ remainingCount: 19 });
});

test.each([
    ['on the same day', 1, NOW],
    ['on a new day', 0, MIDNIGHT],
])('a correct hint %s costs no read', async (_, usedCountHint, now) => {
    await generate(0);
    expect(await countReads(() => generate(usedCountHint, now))).toBe(0);
});
