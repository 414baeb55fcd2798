import {
    buildRival,
    createTestDuel,
    readDuelDocuments,
    updateStoredDuel,
} from '../support/emulatorData.js';
import { createAmrapResult } from '../../domain/scores/scoreResult.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/units.js';
import { buildAmrapWorkout, buildForTimeWorkout } from '../support/fixtures.js';
import {
    findButton,
    findByTestId,
    findField,
    openDuelAs,
    pressButton,
    pressDialogButton,
} from './support/actions.js';
import {
    countRounds,
    findClockDigits,
    findRoundTarget,
    startSoloClock,
    startSoloClockAsHost,
    waitForOfflineSupport,
} from './support/clockActions.js';
import { expect, test } from './support/test.js';

test('C4: 100 minutes fit a screen 320 wide', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await startSoloClockAsHost(
        page,
        await createTestDuel({ workout: buildForTimeWorkout({ durationSec: 9000 }) }),
    );
    await page.clock.fastForward(6005000);
    await expect(findClockDigits(page)).toHaveText(/^100:/);

    const glyphsFit = await findClockDigits(page).evaluate((element) =>
        Array.from(element.children, (glyph) => {
            const range = document.createRange();
            range.selectNodeContents(glyph);
            const { left, right } = range.getBoundingClientRect();
            return left >= 0 && right <= 320;
        }),
    );
    expect(glyphsFit).toEqual(Array('100:05'.length).fill(true));
});

test.describe('offline', () => {
    test.use({ serviceWorkers: 'allow' });

    test('C5: a killed app reopens its clock with no server', async ({ page, context }) => {
        await startSoloClockAsHost(
            page,
            await createTestDuel({ workout: buildAmrapWorkout({ durationSec: 1200 }) }),
        );
        await waitForOfflineSupport(page);
        await countRounds(page, 7, MINUTE_MS);
        await context.setOffline(true);
        await page.goto('about:blank');
        await page.clock.fastForward(MINUTE_MS);
        await page.goto('/');

        await expect(findClockDigits(page)).toHaveText(/^11:/);
        await expect(findRoundTarget(page)).toHaveText(/^7rounds done/);
    });

    test('a cold start runs a joined duel and races the leader', async ({ page, context }) => {
        const leader = {
            athlete: buildRival('Tess'),
            result: createAmrapResult(2, 0),
            splitsSec: [200, 300],
        };
        const duel = await createTestDuel({ entries: [leader] });
        await page.clock.install();
        await openDuelAs(page, duel.host, duel);
        await waitForOfflineSupport(page);
        await context.setOffline(true);
        await page.reload();
        await startSoloClock(page);

        await countRounds(page, 1, 81000);
        await expect(findRoundTarget(page)).toContainText(/1:\d\d ahead of Tess/);
        await countRounds(page, 1, 280000);
        await expect(findRoundTarget(page)).toContainText(/1:\d\d behind Tess/);
    });
});

test('C6: Back asks first, and the clock runs on behind the question', async ({ page }) => {
    await startSoloClockAsHost(page, await createTestDuel());
    await page.goBack();
    await expect(page.getByRole('dialog')).toContainText('Leave the clock?');
    await page.clock.fastForward(2 * MINUTE_MS + 1000);
    await pressDialogButton(page, 'Stay on the clock');
    await expect(findClockDigits(page)).toHaveText(/^09:/);
});

test('C6: the attempt survives another duel’s link, and Home offers it', async ({ page }) => {
    const [duel, otherDuel] = await Promise.all([createTestDuel(), createTestDuel()]);
    await startSoloClockAsHost(page, duel);
    await countRounds(page, 2, MINUTE_MS);
    await page.goto(otherDuel.path);
    await pressButton(page, 'Go to Chalkoff');
    await pressButton(page, 'Back to the clock');
    await expect(findRoundTarget(page)).toHaveText(/^2rounds done/);
});

test('a discarded attempt is gone', async ({ page }) => {
    await startSoloClockAsHost(page, await createTestDuel());
    await pressButton(page, 'Leave the clock');
    await pressDialogButton(page, 'Discard this attempt');
    await pressDialogButton(page, 'Discard');
    await expect(findButton(page, 'Start solo attempt')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
});

test('C7: Done can be taken back, and the score then carries the splits', async ({ page }) => {
    const duel = await createTestDuel({ workout: buildForTimeWorkout() });
    await startSoloClockAsHost(page, duel);
    await countRounds(page, 2, MINUTE_MS);
    await pressButton(page, 'Done');
    await pressButton(page, 'Keep going');
    await countRounds(page, 1, MINUTE_MS);
    await expect(findField(page, 'Finish time')).toHaveValue(/^3:\d\d$/);
    await pressButton(page, 'Submit score');
    await expect(findByTestId(page, 'ranking-row')).toContainText('finished');

    const [{ splitsSec }] = await readDuelDocuments(duel, 'scoreDetails');
    expect(splitsSec.map((splitSec) => Math.floor(splitSec / 60))).toEqual([1, 2, 3]);
});

test('a pause stops the clock', async ({ page }) => {
    await startSoloClockAsHost(page, await createTestDuel());
    await pressButton(page, 'Pause');
    await page.clock.fastForward(HOUR_MS);
    await pressButton(page, 'Resume');
    await expect(findClockDigits(page)).toHaveText(/^11:/);
});

test('setting the device clock back does not move the attempt', async ({ page }) => {
    await startSoloClockAsHost(page, await createTestDuel());
    await countRounds(page, 1, 3 * MINUTE_MS + 1000);
    await page.clock.setSystemTime(Date.now() - HOUR_MS);
    await page.reload();
    await expect(findClockDigits(page)).toHaveText(/^08:/);
});

test('Space counts a round even while Undo has the focus', async ({ page }) => {
    await startSoloClockAsHost(page, await createTestDuel());
    await countRounds(page, 2, MINUTE_MS);
    await pressButton(page, 'Undo');
    await page.clock.fastForward(MINUTE_MS);
    await page.keyboard.press('Space');
    await expect(findRoundTarget(page)).toHaveText(/^2rounds done/);
});

test('mute is remembered', async ({ page }) => {
    await startSoloClockAsHost(page, await createTestDuel());
    await pressButton(page, 'Turn sound off');
    await page.reload();
    await expect(findButton(page, 'Turn sound on')).toBeVisible();
});

test('a start that cannot finish by the deadline warns first', async ({ page }) => {
    const duel = await createTestDuel();
    await updateStoredDuel(duel, { deadline: new Date(Date.now() + 10 * MINUTE_MS) });
    await openDuelAs(page, duel.host, duel);
    await pressButton(page, 'Start solo attempt');
    await expect(page.getByRole('dialog')).toContainText('The deadline is close');
});
