import {
    buildRival,
    buildRivalEntries,
    createCredentials,
    createTestAthlete,
    createTestDuel,
    closeAtDeadline,
    readDuelDocuments,
    updateStoredDuel,
} from '../support/emulatorData.js';
import { addEntries } from '../../dev/sampleData/createRecords.js';
import { createAmrapResult } from '../../domain/scores/scoreResult.js';
import { HOUR_MS } from '../../domain/time/units.js';
import { buildAmrapWorkout } from '../support/fixtures.js';
import {
    fillFields,
    findButton,
    findByTestId,
    findField,
    findText,
    logScore,
    openDuelAs,
    pressButton,
    signIn,
    submitSignIn,
    submitSignUp,
    waitForApp,
} from './support/actions.js';
import {
    dropRequests,
    FIRESTORE_ANY,
    holdRequests,
    restoreNetwork,
} from './support/networkFaults.js';
import { expect, test } from './support/test.js';

const APP_SCRIPTS = /_expo\/static/;
const MARKUP_TITLE = '</title><b>Leg "day" & more';

/** Collects, frame by frame, each distinct arrangement of the visible text. */
function recordLayouts(page) {
    return page.evaluateHandle(async () => {
        await Promise.all(Array.from(document.fonts, (face) => face.load()));
        const layouts = new Set();
        function recordFrame() {
            const texts = [...document.querySelectorAll('[dir=auto]')].filter((element) =>
                element.checkVisibility({ visibilityProperty: true }),
            );
            layouts.add(
                JSON.stringify(
                    texts.map((element) => [
                        element.textContent,
                        element.getBoundingClientRect(),
                        getComputedStyle(element).font,
                        getComputedStyle(element).color,
                    ]),
                ),
            );
            requestAnimationFrame(recordFrame);
        }
        recordFrame();
        return layouts;
    });
}

test('a newcomer goes from the served page to a score that the host sees', async ({
    page,
    openDevice,
}) => {
    const duel = await createTestDuel();
    const hostPage = await openDevice();
    await openDuelAs(hostPage, duel.host, duel);
    await pressButton(hostPage, 'Leaderboard');

    const newcomer = createCredentials('Rowan');
    await page.goto(duel.path);
    await pressButton(page, 'Join this duel');
    await submitSignUp(page, newcomer);
    await logScore(page, { Rounds: '4', 'Extra reps': '7' });

    await expect(findByTestId(hostPage, 'ranking-row').first()).toHaveText(
        new RegExp(`${newcomer.name}.*4 \\+ 7`),
    );
});

test('the app takes over the page with no blank frame and no jump', async ({ page }) => {
    const duel = await createTestDuel({ entries: buildRivalEntries(2) });
    const releaseScripts = await holdRequests(page, APP_SCRIPTS);
    await page.goto(duel.path, { waitUntil: 'commit' });
    await expect(findByTestId(page, 'ranking-row')).toHaveCount(2);
    const layouts = await recordLayouts(page);

    releaseScripts();
    await waitForApp(page);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    expect(await layouts.evaluate((distinctLayouts) => [...distinctLayouts])).toEqual([
        expect.stringContaining('Kettlebell swings'),
    ]);
});

test('T6: a name with markup stays text when the page adds its leaderboard', async ({ page }) => {
    const name = '</noscript><b>Jo';
    const duel = await createTestDuel({
        entries: [{ athlete: buildRival(name), result: createAmrapResult(6, 12) }],
    });
    await holdRequests(page, APP_SCRIPTS);
    await page.goto(duel.path, { waitUntil: 'commit' });
    await expect(findByTestId(page, 'ranking-row')).toContainText(name);
    await expect(page.locator('b')).toHaveCount(0);
});

test('the first frame shows the workout and Join, and no markup', async ({ page }) => {
    const duel = await createTestDuel({ entries: buildRivalEntries(2) });
    await page.addInitScript(() => {
        window.requestAnimationFrame = () => {};
    });
    await page.goto(duel.path);
    expect(await page.locator('main').innerText()).toMatch(
        /Kettlebell swings[^<]*1 rep\s+Join this duel/,
    );
});

test('the takeover keeps the scroll position', async ({ page }) => {
    const duel = await createTestDuel({ entries: buildRivalEntries(8) });
    const releaseScripts = await holdRequests(page, APP_SCRIPTS);
    await page.goto(duel.path, { waitUntil: 'commit' });
    await findText(page, 'Go to Chalkoff').scrollIntoViewIfNeeded();
    const boxBefore = await findText(page, 'Athlete 8').boundingBox();

    releaseScripts();
    await waitForApp(page);
    expect((await findText(page, 'Athlete 8').boundingBox()).y).toBe(boxBefore.y);
});

test('a tap on Join before the app has loaded is answered and carried out', async ({ page }) => {
    const duel = await createTestDuel();
    const releaseScripts = await holdRequests(page, APP_SCRIPTS);
    await page.goto(duel.path, { waitUntil: 'commit' });
    await pressButton(page, 'Join this duel');
    await expect(findButton(page, 'Getting you in…')).toBeVisible();

    releaseScripts();
    await expect(findButton(page, 'Create account and join')).toBeVisible();
});

test('a signed-in athlete joins with one tap', async ({ page }) => {
    const [duel, invitee] = await Promise.all([createTestDuel(), createTestAthlete('Jo')]);
    await signIn(page, invitee);
    await page.goto(duel.path);
    await pressButton(page, 'Join this duel');
    await expect(findByTestId(page, 'participant-list')).toContainText(invitee.name);
});

test('the preview updates when a score arrives', async ({ page }) => {
    const duel = await createTestDuel();
    await page.goto(duel.path);
    await waitForApp(page);
    await addEntries(duel, [{ athlete: buildRival('Jo'), result: createAmrapResult(6, 12) }]);
    await expect(findText(page, '2 athletes are in. The score to beat is 6 + 12.')).toBeVisible();
});

test('the preview of a large duel updates its top rows', async ({ page }) => {
    const duel = await createTestDuel({ entries: buildRivalEntries(12) });
    await page.goto(duel.path);
    await waitForApp(page);
    await addEntries(duel, [{ athlete: buildRival('Jo'), result: createAmrapResult(20, 1) }]);
    await expect(findText(page, '14 athletes are in. The score to beat is 20 + 1.')).toBeVisible();
});

test('a long board shows its top ten and links to the rest', async ({ page }) => {
    const duel = await createTestDuel({ entries: buildRivalEntries(12) });
    await page.goto(duel.path);
    await waitForApp(page);
    await expect(findByTestId(page, 'ranking-row')).toHaveCount(10);
    await pressButton(page, 'See all 12');
    await findByTestId(page, 'standings').getByText('Athlete 4').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 300);
        await expect(findText(page, 'Athlete 12')).toBeInViewport({ timeout: 300 });
    }).toPass({ timeout: 30000 });
});

for (const [renderer, javaScriptEnabled] of [
    ['served page', false],
    ['app', true],
]) {
    test.describe(`states in the ${renderer}`, () => {
        test.use({ javaScriptEnabled });

        async function openLink(page, path) {
            const response = await page.goto(path);
            if (javaScriptEnabled) await waitForApp(page);
            return response;
        }

        test('open', async ({ page }) => {
            const duel = await createTestDuel({ entries: buildRivalEntries(2) });
            await openLink(page, duel.path);
            await expect(page.getByRole('heading', { level: 1 })).toHaveText(
                `${duel.hostName} challenges you`,
            );
            await expect(findText(page, 'Closes in 7 days')).toBeVisible();
            await expect(findByTestId(page, 'ranking-row')).toHaveText([/Athlete 1/, /Athlete 2/]);
        });

        test('live', async ({ page }) => {
            const duel = await createTestDuel();
            await updateStoredDuel(duel, {
                status: 'live',
                liveSessionId: 'session',
                liveOpenedAt: new Date(),
            });
            await openLink(page, duel.path);
            await expect(findText(page, 'Live now')).toBeVisible();
            await expect(findButton(page, 'Join this duel')).toBeVisible();
        });

        test('closed', async ({ page }) => {
            const duel = await createTestDuel({ entries: buildRivalEntries(2) });
            await closeAtDeadline(duel);
            await openLink(page, duel.path);
            await expect(findText(page, 'Athlete 1 wins')).toBeVisible();
            await expect(page.getByRole('img', { name: 'Winner' })).toBeVisible();
            await expect(findButton(page, 'Join this duel')).toBeHidden();
        });

        test('full', async ({ page }) => {
            const duel = await createTestDuel();
            await updateStoredDuel(duel, { isFull: true });
            await openLink(page, duel.path);
            await expect(findText(page, 'reached its limit of 500 athletes')).toBeVisible();
        });

        for (const code of ['ZZZZZZZZ', 'not-a-code!!']) {
            test(`unknown code ${code}`, async ({ page }) => {
                const response = await openLink(page, `/d/${code}`);
                expect(response.status()).toBe(404);
                await expect(findText(page, 'This duel is no longer available.')).toBeVisible();
            });
        }

        test('T6: a title with markup stays text', async ({ page }) => {
            const duel = await createTestDuel({
                workout: buildAmrapWorkout({ title: MARKUP_TITLE, note: '</script><i>' }),
            });
            await openLink(page, duel.path);
            await expect(page.getByRole('heading', { name: MARKUP_TITLE })).toBeVisible();
            await expect(page.locator('meta[property="og:title"]')).toHaveAttribute(
                'content',
                `${duel.hostName} challenges you: ${MARKUP_TITLE}`,
            );
            await expect(page.locator('b, i')).toHaveCount(0);
        });
    });
}

test('a duel deleted while being viewed becomes unavailable', async ({ page }) => {
    const duel = await createTestDuel();
    await page.goto(duel.path);
    await waitForApp(page);
    await updateStoredDuel(duel, { status: 'deleted' });
    await expect(findText(page, 'This duel is no longer available.')).toBeVisible();
});

test('with no connection a duel offers a retry and is not called unavailable', async ({ page }) => {
    const duel = await createTestDuel();
    await dropRequests(page, FIRESTORE_ANY);
    await page.goto('/code');
    await fillFields(page, { 'Code or link': duel.shareCode });
    await pressButton(page, 'Open duel');
    await pressButton(page, 'Try again');
    await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();

    await restoreNetwork(page);
    await expect(findText(page, 'Kettlebell swings')).toBeVisible();
});

test('L1: a lower-case link with a full stop and a tracking parameter opens the duel', async ({
    page,
}) => {
    const duel = await createTestDuel();
    await page.goto(`${duel.path.toLowerCase()}.?fbclid=x`);
    await waitForApp(page);
    await expect(findText(page, 'Kettlebell swings')).toBeVisible();
});

test('L1: an upper-case link opens the duel', async ({ page }) => {
    await page.goto((await createTestDuel()).path.toUpperCase());
    await waitForApp(page);
    await expect(findText(page, 'Kettlebell swings')).toBeVisible();
});

test('T6: without a share sheet the invite is copied, and pasting it opens the duel', async ({
    page,
    context,
    openDevice,
}) => {
    const duel = await createTestDuel({ workout: buildAmrapWorkout({ title: MARKUP_TITLE }) });
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openDuelAs(page, duel.host, duel);
    await pressButton(page, 'Share link');
    await expect(findText(page, 'Copied')).toBeVisible();
    const message = await page.evaluate(() => navigator.clipboard.readText());
    expect(message).toContain(MARKUP_TITLE);

    const friendPage = await openDevice();
    await friendPage.goto('/');
    await pressButton(friendPage, 'Enter a code');
    await fillFields(friendPage, { 'Code or link': message });
    await pressButton(friendPage, 'Open duel');
    await expect(findText(friendPage, `${duel.hostName} challenges you`)).toBeVisible();
});

test('L2: Join survives a taken name and a reload, and happens once', async ({ page }) => {
    const duel = await createTestDuel();
    const newcomer = createCredentials('Rowan');
    await page.goto(duel.path);
    await pressButton(page, 'Join this duel');
    await submitSignUp(page, { ...newcomer, name: duel.hostName.toUpperCase() });
    await expect(findText(page, 'That name is taken.')).toBeVisible();
    await page.reload();
    await expect(findText(page, 'Pick your name')).toBeVisible();
    await fillFields(page, { 'Display name': newcomer.name });
    await pressButton(page, 'Continue');
    await expect(findByTestId(page, 'participant-list')).toContainText(newcomer.name);
    const participants = await readDuelDocuments(duel, 'participants');

    await page.goto(duel.path);
    await expect(findButton(page, 'Start solo attempt')).toBeVisible();
    expect(await readDuelDocuments(duel, 'participants')).toEqual(participants);
});

test('L3: with pop-ups blocked, a refused sign-in keeps the duel and the next one joins it', async ({
    page,
}) => {
    const [duel, invitee] = await Promise.all([createTestDuel(), createTestAthlete('Jo')]);
    await page.addInitScript(() => {
        window.open = () => null;
    });
    await page.goto(duel.path);
    await pressButton(page, 'Join this duel');
    await pressButton(page, 'Sign in');
    await submitSignIn(page, { ...invitee, password: 'wrong password' });
    await expect(page.getByRole('alert')).toHaveText('That email and password don’t match.');

    await submitSignIn(page, invitee);
    await expect(findByTestId(page, 'participant-list')).toContainText(invitee.name);
});

test('an abandoned Join expires', async ({ page }) => {
    const [duel, laterVisitor] = await Promise.all([createTestDuel(), createTestAthlete('Jo')]);
    await page.clock.setSystemTime(Date.now() - 2 * HOUR_MS);
    await page.goto(duel.path);
    await pressButton(page, 'Join this duel');
    await expect(findField(page, 'Display name')).toBeVisible();

    await page.clock.setSystemTime(Date.now());
    await signIn(page, laterVisitor);
    await expect(findText(page, 'No duels yet')).toBeVisible();
});

test('backing out of sign-up cancels the join', async ({ page }) => {
    const [duel, visitor] = await Promise.all([createTestDuel(), createTestAthlete('Jo')]);
    await page.goto(duel.path);
    await pressButton(page, 'Join this duel');
    await expect(findField(page, 'Display name')).toBeFocused();
    await pressButton(page, 'Back');
    await expect(findButton(page, 'Join this duel')).toBeVisible();

    await signIn(page, visitor);
    await expect(findText(page, 'No duels yet')).toBeVisible();
});
