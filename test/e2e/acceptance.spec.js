import {
    buildRival,
    createCredentials,
    createTestAthlete,
    createTestDuel,
    expireDuel,
    readDuelDocuments,
} from '../support/emulatorData.js';
import classifyLines from '../../domain/coach/classifyLines.js';
import parseShareCode from '../../domain/input/parseShareCode.js';
import {
    createAmrapResult,
    createCappedResult,
    createFinishedResult,
} from '../../domain/scores/scoreResult.js';
import readDuel from '../../functions/duels/readDuel.js';
import getNameRef from '../../functions/profiles/getNameRef.js';
import runSweep from '../../functions/sweep/runSweep.js';
import { buildAmrapWorkout, buildForTimeWorkout } from '../support/fixtures.js';
import {
    fillFields,
    findButton,
    findByTestId,
    findField,
    findText,
    logScore,
    openDuelAs,
    openTab,
    pressButton,
    pressDialogButton,
    signIn,
    submitSignIn,
    submitSignUp,
    waitForApp,
} from './support/actions.js';
import {
    findClockDigits,
    startSoloClock,
    startSoloClockAsHost,
    waitForOfflineSupport,
} from './support/clockActions.js';
import { gatherInLobby, recordShownDigits, shiftDeviceClock } from './support/liveActions.js';
import { expect, test } from './support/test.js';

test.describe.configure({ retries: 0 });

test('check 1: first sign-in', async ({ page }) => {
    await getNameRef('Rowan9').delete();
    await page.goto('/');
    await pressButton(page, 'Create account');
    await submitSignUp(page, { ...createCredentials('Rowan'), name: 'Rowan9' });

    await expect(findText(page, 'No duels yet — generate your first WOD.')).toBeVisible();
    await openTab(page, 'Profile');
    await expect(page.getByRole('heading', { name: 'Rowan9' })).toBeVisible();
});

for (const [emphasis, expectedEquipment] of [
    ['Cardio', ['kettlebell']],
    ['Heavy', ['kettlebell']],
    ['Bodyweight', []],
]) {
    test(`check 2: generation with equipment limits (${emphasis})`, async ({ page }) => {
        await signIn(page, await createTestAthlete('Mika'));
        await pressButton(page, 'Generate WOD');
        await pressButton(page, 'Change');
        await page.getByRole('checkbox', { name: 'Kettlebell' }).click();
        await pressButton(page, 'Done');
        await page.getByRole('radio', { name: emphasis }).click();
        await page.getByRole('radio', { name: 'AMRAP' }).click();
        await pressButton(page, 'Generate workout');
        await pressButton(page, 'Create duel');
        await page.waitForURL(/\/d\//);

        const { workout } = await readDuel(parseShareCode(page.url()));
        expect(workout).toMatchObject({ format: 'AMRAP', durationSec: 720 });
        expect(classifyLines(workout.lines).equipment).toEqual(expectedEquipment);
    });
}

test.describe('with the app cached', () => {
    test.use({ serviceWorkers: 'allow' });

    test('check 3: offline generation', async ({ page, context }) => {
        await signIn(page, await createTestAthlete('Mika'));
        await waitForOfflineSupport(page);
        await context.setOffline(true);
        await pressButton(page, 'Generate WOD');

        await expect(findButton(page, 'Needs connection')).toBeDisabled();
    });

    test('check 11: offline score queue', async ({ page, context }) => {
        const duel = await createTestDuel();
        await page.clock.install();
        await openDuelAs(page, duel.host, duel);
        await waitForOfflineSupport(page);
        await context.setOffline(true);
        await startSoloClock(page);
        await page.clock.fastForward('12:00');
        await fillFields(page, { Rounds: '5', 'Extra reps': '20' });
        await pressButton(page, 'Submit score');
        await expect(findText(page, 'Your score of 5 + 20 is pending')).toBeVisible();

        await context.setOffline(false);
        await expect(findByTestId(page, 'ranking-row')).toContainText('5 + 20');
        await expect(findText(page, 'pending')).toBeHidden();
    });
});

test('check 4: link preview without an account', async ({ page }) => {
    const duel = await createTestDuel({
        entries: [{ athlete: buildRival('Jo'), result: createAmrapResult(5, 30) }],
    });
    await page.goto(duel.path);
    await waitForApp(page);

    await expect(findText(page, 'Kettlebell swings')).toBeVisible();
    await expect(findByTestId(page, 'ranking-row')).toContainText(/Jo.*5 \+ 30/);
    await expect(findField(page, 'Email')).toBeHidden();
});

test('check 5: joining from a link', async ({ page }) => {
    const [duel, invitee] = await Promise.all([createTestDuel(), createTestAthlete('Jo')]);
    await page.goto(duel.path);
    await pressButton(page, 'Join this duel');
    await pressButton(page, 'Sign in');
    await submitSignIn(page, invitee);

    await expect(findByTestId(page, 'participant-list')).toContainText(invitee.name);
    await expect(page).toHaveURL(duel.path);
});

test('check 6: live start', async ({ page: hostPage, openDevice }) => {
    const guestPage = await openDevice();
    await shiftDeviceClock(hostPage, 115000);
    await shiftDeviceClock(guestPage, -90000);
    await gatherInLobby(hostPage, guestPage);
    const recordings = await Promise.all([hostPage, guestPage].map(recordShownDigits));
    await pressButton(hostPage, 'Start');
    await expect(findClockDigits(hostPage)).toBeVisible();
    await expect(findClockDigits(guestPage)).toBeVisible();

    const [hostTimes, guestTimes] = await Promise.all(
        recordings.map((recording) => recording.jsonValue()),
    );
    expect(Object.keys(hostTimes)).toEqual(expect.arrayContaining(['3', '2', '1']));
    expect(Object.keys(guestTimes)).toEqual(expect.arrayContaining(['3', '2', '1']));
    expect(Math.abs(hostTimes['12:00'] - guestTimes['12:00'])).toBeLessThan(500);
});

test('check 7: AMRAP countdown', async ({ page }) => {
    await startSoloClockAsHost(
        page,
        await createTestDuel({ workout: buildAmrapWorkout({ durationSec: 600 }) }),
    );
    const recording = await recordShownDigits(page);
    await page.clock.fastForward('04:01');
    await expect(findClockDigits(page)).toHaveText(/^05:/);
    await page.clock.fastForward('06:00');

    await expect(page.getByRole('heading', { name: 'Your score' })).toBeVisible();
    expect(Object.keys(await recording.jsonValue()).at(-1)).toBe('00:00');
});

test('check 8: For Time ranking', async ({ page }) => {
    const duel = await createTestDuel({
        workout: buildForTimeWorkout({
            rounds: 1,
            lines: [{ name: 'Wall balls', quantity: 200, unit: 'reps' }],
        }),
        entries: [
            { athlete: buildRival('Sam'), result: createCappedResult(150) },
            { athlete: buildRival('Tess'), result: createFinishedResult(600) },
            { athlete: buildRival('Jo'), result: createFinishedResult(540) },
        ],
    });
    await openDuelAs(page, duel.host, duel);
    await pressButton(page, 'Leaderboard');

    await expect(findByTestId(page, 'ranking-row')).toHaveText([
        /9:00/,
        /10:00/,
        /150 reps/,
        /No score/,
    ]);
});

test('check 9: score validation', async ({ page }) => {
    const duel = await createTestDuel({
        workout: buildAmrapWorkout({ lines: [{ name: 'Burpees', quantity: 15, unit: 'reps' }] }),
    });
    await openDuelAs(page, duel.host, duel);
    await logScore(page, { Rounds: '3', 'Extra reps': '15' });

    await expect(page.getByRole('alert')).toHaveText(
        'A round is 15 reps, so extra reps must be less than 15.',
    );
    await expect(findButton(page, 'Submit score')).toBeVisible();
    expect(await readDuelDocuments(duel, 'scores')).toEqual([]);
});

test.describe('past the deadline', () => {
    // In order, because the sweep in check 10 closes every expired duel.
    test.describe.configure({ mode: 'default' });

    test('a duel that is not closed yet reads as over, on the page and in the app', async ({
        page,
    }) => {
        const duel = await createTestDuel();
        await expireDuel(duel);
        const response = await page.goto(duel.path);
        expect(await response.text()).toContain('This duel is over');
        await waitForApp(page);
        await expect(findText(page, 'This duel is over')).toBeVisible();
        await expect(findButton(page, 'Join this duel')).toBeHidden();
    });

    test('check 10: closing and history', async ({ page: winnerPage, openDevice }) => {
        const [winner, host] = await Promise.all([
            createTestAthlete('Jo'),
            createTestAthlete('Mika'),
        ]);
        const duel = await createTestDuel({
            host,
            expectedAthletes: 3,
            entries: [
                { athlete: host, result: createAmrapResult(5, 0) },
                { athlete: winner, result: createAmrapResult(6, 12) },
            ],
        });
        await expireDuel(duel);
        await runSweep({ now: Date.now() });

        const loserPage = await openDevice();
        await Promise.all([signIn(winnerPage, winner), signIn(loserPage, host)]);
        await Promise.all([openTab(winnerPage, 'History'), openTab(loserPage, 'History')]);
        await expect(findByTestId(winnerPage, 'result-card')).toHaveText(
            /Iron Tuesday.*Win.*6 \+ 12.*1st of 2/,
        );
        await expect(findByTestId(loserPage, 'result-card')).toHaveText(
            /Iron Tuesday.*Loss.*5 \+ 0.*2nd of 2/,
        );
        await openTab(winnerPage, 'Profile');
        await expect(findByTestId(winnerPage, 'badge-first-win')).toHaveText(
            /^First win\d+ \w+ \d{4}Win a duel\.$/,
        );
    });
});

test('check 12: deleted duel link', async ({ page, openDevice }) => {
    const duel = await createTestDuel();
    await openDuelAs(page, duel.host, duel);
    await pressButton(page, 'More options');
    await pressDialogButton(page, 'Delete duel');
    await pressDialogButton(page, 'Delete for everyone');
    await expect(findText(page, 'No duels yet')).toBeVisible();

    const visitorPage = await openDevice();
    await visitorPage.goto(duel.path);
    await waitForApp(visitorPage);
    await expect(findText(visitorPage, 'This duel is no longer available.')).toBeVisible();
});
