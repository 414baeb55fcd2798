import {
    createCredentials,
    createTestAthlete,
    createTestDuel,
    readDuelDocuments,
} from '../support/emulatorData.js';
import { database, getProfileRef } from '../../functions/database.js';
import {
    fillFields,
    findButton,
    findByTestId,
    findText,
    logScore,
    openDuelAs,
    pressButton,
    signIn,
    submitSignUp,
    waitForApp,
} from './support/actions.js';
import { countRounds, findRoundTarget, startSoloClockAsHost } from './support/clockActions.js';
import {
    dropRequests,
    dropResponses,
    FIRESTORE_COMMIT,
    FIRESTORE_READ,
    holdListenResponses,
    restoreNetwork,
} from './support/networkFaults.js';
import { expect, test } from './support/test.js';

const CALLABLES = /us-central1/;
const TRANSACTION_FAULTS = {
    'before the read': (page) => dropRequests(page, FIRESTORE_READ),
    'before the write': (page) => dropRequests(page, FIRESTORE_COMMIT),
};

/** Dispatches two clicks in one task, before React can disable the button. */
function doubleTap(page, name) {
    return findButton(page, name).evaluate((button) => {
        button.click();
        button.click();
    });
}

async function fillEditor(page) {
    const host = await createTestAthlete('Mika');
    await signIn(page, host);
    await pressButton(page, 'Build manually');
    await fillFields(page, {
        Title: 'Garage Grinder',
        'Movement 1 name': 'Burpees',
        'Movement 1 amount': '10',
    });
    return host;
}

async function expectOneHostedDuel(page, { profileId }) {
    await expect(findButton(page, 'Share link')).toBeVisible();
    expect((await database.collection('duels').where('hostId', '==', profileId).get()).size).toBe(
        1,
    );
}

async function openPreviewSignedIn(page) {
    const [duel, invitee] = await Promise.all([createTestDuel(), createTestAthlete('Jo')]);
    await signIn(page, invitee);
    await page.goto(duel.path);
    await waitForApp(page);
    return duel;
}

async function expectJoinedOnce(page, duel) {
    await expect(findButton(page, 'Start solo attempt')).toBeVisible();
    expect(await readDuelDocuments(duel, 'participants')).toHaveLength(2);
}

async function expectScoredOnce(page, duel) {
    await expect(findByTestId(page, 'ranking-row')).toContainText('4 + 0');
    await expect(findText(page, 'Your score of')).toBeHidden();
    expect(await readDuelDocuments(duel, 'scores')).toMatchObject([{ replacesSubmissionId: null }]);
}

test.describe('a cut connection', () => {
    for (const injectFault of [dropRequests, dropResponses]) {
        test(`create with ${injectFault.name} makes one duel on retry`, async ({ page }) => {
            const host = await fillEditor(page);
            await injectFault(page, CALLABLES);
            await pressButton(page, 'Create duel');
            await expect(page.getByRole('alert')).toContainText('Can’t reach Chalkoff');
            await restoreNetwork(page);
            await page.reload();
            await pressButton(page, 'Create duel');
            await expectOneHostedDuel(page, host);
        });
    }

    for (const [step, injectFault] of Object.entries(TRANSACTION_FAULTS)) {
        test(`join cut ${step} joins once on retry`, async ({ page }) => {
            const duel = await openPreviewSignedIn(page);
            await injectFault(page);
            await pressButton(page, 'Join this duel');
            await expect(page.getByRole('alert')).toContainText('Can’t reach Chalkoff');
            await restoreNetwork(page);
            await pressButton(page, 'Join this duel');
            await expectJoinedOnce(page, duel);
        });
    }

    test('join cut after the write joins once', async ({ page }) => {
        const duel = await openPreviewSignedIn(page);
        await dropResponses(page, FIRESTORE_COMMIT);
        await pressButton(page, 'Join this duel');
        await expectJoinedOnce(page, duel);
    });

    test('submit cut before the write scores once', async ({ page }) => {
        const duel = await createTestDuel();
        await openDuelAs(page, duel.host, duel);
        await dropRequests(page, FIRESTORE_COMMIT);
        await Promise.all([page.waitForEvent('requestfailed'), logScore(page, { Rounds: '4' })]);
        await restoreNetwork(page);
        await expectScoredOnce(page, duel);
    });

    test('a note edit cut before the read is stored', async ({ page }) => {
        const duel = await createTestDuel();
        await openDuelAs(page, duel.host, duel);
        await logScore(page, { Rounds: '4' });
        await expectScoredOnce(page, duel);
        await dropRequests(page, FIRESTORE_READ);
        await pressButton(page, 'Edit your score');
        await fillFields(page, { Note: 'Unbroken' });
        await Promise.all([page.waitForEvent('requestfailed'), pressButton(page, 'Submit score')]);
        await restoreNetwork(page);
        await expect
            .poll(() => readDuelDocuments(duel, 'scoreDetails'))
            .toMatchObject([{ note: 'Unbroken' }]);
    });

    test('submit cut after the write scores once', async ({ page }) => {
        const duel = await createTestDuel();
        await openDuelAs(page, duel.host, duel);
        await dropResponses(page, FIRESTORE_COMMIT);
        await logScore(page, { Rounds: '4' });
        await expectScoredOnce(page, duel);
    });
});

test.describe('a double tap', () => {
    test('on Create duel makes one duel', async ({ page }) => {
        const host = await fillEditor(page);
        await doubleTap(page, 'Create duel');
        await expectOneHostedDuel(page, host);
    });

    test('on Join joins once', async ({ page }) => {
        const duel = await openPreviewSignedIn(page);
        await doubleTap(page, 'Join this duel');
        await expectJoinedOnce(page, duel);
    });

    test('on Submit score scores once', async ({ page }) => {
        const duel = await createTestDuel();
        await openDuelAs(page, duel.host, duel);
        await doubleTap(page, 'Log a score without the clock');
        await fillFields(page, { Rounds: '4' });
        await doubleTap(page, 'Submit score');
        await expectScoredOnce(page, duel);
    });

    test('on Generate workout uses one generation', async ({ page }) => {
        const athlete = await createTestAthlete('Mika');
        await signIn(page, athlete);
        await doubleTap(page, 'Generate WOD');
        await doubleTap(page, 'Generate workout');
        await expect(findButton(page, 'Regenerate')).toBeEnabled();
        expect((await getProfileRef(athlete.profileId).get()).get('generationUsage.count')).toBe(1);
    });

    test('on Start live session and Start starts one race', async ({ page }) => {
        const duel = await createTestDuel();
        await openDuelAs(page, duel.host, duel);
        await doubleTap(page, 'Start live session');
        await expect(findButton(page, 'Start')).toBeEnabled();
        await doubleTap(page, 'Start');
        await expect(findByTestId(page, 'clock-digits')).toHaveCount(1);
    });

    test('on Undo removes one round', async ({ page }) => {
        await startSoloClockAsHost(page, await createTestDuel());
        await countRounds(page, 3, 60000);
        await doubleTap(page, 'Undo');
        await expect(findRoundTarget(page)).toHaveText(/^2rounds done/);
    });

    test('on Start solo attempt opens one clock', async ({ page }) => {
        const duel = await createTestDuel();
        await openDuelAs(page, duel.host, duel);
        await doubleTap(page, 'Start solo attempt');
        await expect(page.getByTestId('clock-flash')).toHaveCount(1);
    });

    test('on Create account signs up once', async ({ page }) => {
        const { name, email, password } = createCredentials('Rowan');
        await page.goto('/sign-up');
        await fillFields(page, { 'Display name': name, Email: email, Password: password });
        await doubleTap(page, 'Create account');
        await expect(findButton(page, 'Generate WOD')).toBeVisible();
    });

    test('on each step of Delete deletes the duel', async ({ page }) => {
        const duel = await createTestDuel();
        await openDuelAs(page, duel.host, duel);
        for (const name of ['More options', 'Delete duel', 'Delete for everyone']) {
            await doubleTap(page, name);
        }
        await expect(findText(page, 'No duels yet')).toBeVisible();
    });

    test('on Back goes back one screen', async ({ page }) => {
        const duel = await createTestDuel();
        await openDuelAs(page, duel.host, duel);
        await doubleTap(page, 'Leaderboard');
        await expect(findByTestId(page, 'standings')).toBeVisible();
        await doubleTap(page, 'Back');
        await expect(findButton(page, 'Share link')).toBeVisible();
    });
});

test.describe('with the functions down', () => {
    test('generation reports a busy coach', async ({ page }) => {
        await signIn(page, await createTestAthlete('Mika'));
        await dropRequests(page, CALLABLES);
        await pressButton(page, 'Generate WOD');
        await pressButton(page, 'Generate workout');
        await expect(page.getByRole('alert')).toHaveText('Coach is busy, try again.');
    });

    test('sign-up keeps the typed name and finishes later', async ({ page }) => {
        await dropRequests(page, CALLABLES);
        await page.goto('/sign-up');
        await submitSignUp(page, createCredentials('Rowan'));
        await expect(page.getByRole('alert')).toContainText('Can’t reach Chalkoff');
        await restoreNetwork(page);
        await pressButton(page, 'Continue');
        await expect(findButton(page, 'Generate WOD')).toBeVisible();
    });
});

test('damaged local storage is reported, and the duels return from the server', async ({
    page,
}) => {
    const duel = await createTestDuel();
    await openDuelAs(page, duel.host, duel);
    await page.addInitScript(() => {
        for (const key of Object.keys(localStorage).filter((name) =>
            name.startsWith('chalkoff:'),
        )) {
            localStorage[key] = localStorage[key].slice(0, -9);
        }
    });
    await page.goto('/');
    await expect(findText(page, 'Some saved data couldn’t be read')).toBeVisible();
    await expect(findText(page, 'Iron Tuesday')).toBeVisible();
});

test('a setting that is acknowledged before the profile has loaded keeps the account', async ({
    page,
}) => {
    const athlete = await createTestAthlete('Mika');
    await signIn(page, athlete);
    await page.addInitScript(holdListenResponses);
    await Promise.all([page.waitForResponse(/Listen.*RID=rpc/), page.goto('/build')]);
    await page.getByRole('radio', { name: 'lb' }).click();
    await expect
        .poll(() => page.evaluate(() => Object.values(localStorage).join()))
        .toContain('"unsentPreferences":null');

    await Promise.all([
        page.waitForResponse(FIRESTORE_READ),
        page.evaluate(() => window.releaseListenResponses()),
    ]);
    await page.reload();
    await expect(page.getByRole('radio', { name: 'lb' })).toBeChecked();
});
