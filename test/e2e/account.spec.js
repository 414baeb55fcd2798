import {
    buildRival,
    closeAtDeadline,
    createCredentials,
    createTestAthlete,
    createTestDuel,
} from '../support/emulatorData.js';
import { PROJECT_ID } from '../../dev/projectSettings.js';
import { authUrl } from '../../dev/runner/environment.js';
import { createAmrapResult } from '../../domain/scores/scoreResult.js';
import { getProfileRef } from '../../functions/database.js';
import {
    fillFields,
    findButton,
    findByTestId,
    findText,
    openDuelFromHome,
    openTab,
    pressButton,
    pressDialogButton,
    signIn,
    signOut,
    submitSignIn,
    submitSignUp,
} from './support/actions.js';
import { dropRequests, FIRESTORE_ANY, restoreNetwork } from './support/networkFaults.js';
import { expect, test } from './support/test.js';

test('the sign-in survives a restart', async ({ page }) => {
    await signIn(page, await createTestAthlete('Mika'));
    await page.reload();
    await openTab(page, 'History');
    await expect(findText(page, 'Finished duels appear here.')).toBeVisible();
});

test('an email with capitals and stray spaces signs in', async ({ page }) => {
    const athlete = await createTestAthlete('Mika');
    await signIn(page, { ...athlete, email: ` ${athlete.email.toUpperCase()} ` });
    await expect(findText(page, 'No duels yet')).toBeVisible();
});

test('an unreachable sign-in shows an error and stays signed out', async ({ page }) => {
    await dropRequests(page, /identitytoolkit/);
    await page.goto('/sign-in');
    await submitSignIn(page, createCredentials('Mika'));
    await expect(page.getByRole('alert')).toContainText('Can’t reach Chalkoff');
    await expect(findButton(page, 'Sign in')).toBeEnabled();
});

test('sign-up names each invalid field', async ({ page }) => {
    await page.goto('/sign-up');
    await submitSignUp(page, { name: 'R', email: 'rowan', password: 'short' });
    await expect(page.getByRole('alert')).toHaveText([
        /2 to 20 characters/,
        /Enter your email/,
        /at least 8/,
    ]);
});

test('a taken name offers a free one in one tap', async ({ page }) => {
    const { name } = await createTestAthlete('Mika');
    await page.goto('/sign-up');
    await submitSignUp(page, { ...createCredentials('Mika'), name });
    await pressButton(page, new RegExp(`^Use ${name}`));
    await expect(findButton(page, 'Generate WOD')).toBeVisible();
});

test('a password reset sends a link', async ({ page, request }) => {
    const { email } = await createTestAthlete('Mika');
    await page.goto('/sign-in');
    await pressButton(page, 'Forgot your password?');
    await fillFields(page, { Email: email });
    await pressButton(page, 'Send reset link');
    await expect(findText(page, 'Check your inbox')).toBeVisible();

    const { oobCodes } = await (
        await request.get(`${authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)
    ).json();
    expect(oobCodes).toContainEqual(
        expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
    );
});

test('the next athlete on a device sees nothing of the previous one', async ({ page }) => {
    const [duel, nextAthlete] = await Promise.all([createTestDuel(), createTestAthlete('Jo')]);
    await signIn(page, duel.host);
    await expect(findText(page, 'Iron Tuesday')).toBeVisible();
    await signOut(page);
    await pressButton(page, 'Sign in');
    await submitSignIn(page, nextAthlete);

    await expect(findText(page, 'No duels yet')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(
        new RegExp(`Iron Tuesday|${duel.hostName}`),
    );
});

test('the load unit changes how a duel reads', async ({ page }) => {
    const duel = await createTestDuel();
    await signIn(page, duel.host);
    await openTab(page, 'Profile');
    await page.getByRole('radio', { name: 'lb' }).click();
    await openTab(page, 'Home');
    await openDuelFromHome(page, duel);
    await expect(findText(page, '53/35 lb')).toBeVisible();
});

test('a setting changed offline is sent after a restart', async ({ page }) => {
    const athlete = await createTestAthlete('Mika');
    await signIn(page, athlete);
    await openTab(page, 'Profile');
    await dropRequests(page, FIRESTORE_ANY);
    await page.getByRole('radio', { name: 'lb' }).click();
    await page.goto('about:blank');
    await restoreNetwork(page);
    await page.goto('/');
    await expect
        .poll(async () => (await getProfileRef(athlete.profileId).get()).get('loadUnit'))
        .toBe('lb');
});

test('a deleted account is signed out, and its win stays as "Former athlete"', async ({ page }) => {
    const deletedAthlete = await createTestAthlete('Jo');
    const duel = await createTestDuel({
        entries: [
            { athlete: deletedAthlete, result: createAmrapResult(7, 0) },
            { athlete: buildRival('Tess'), result: createAmrapResult(5, 0) },
        ],
    });
    await closeAtDeadline(duel);
    await signIn(page, deletedAthlete);
    await openTab(page, 'Profile');
    await pressButton(page, 'Delete account');
    const deletion = page.waitForResponse(
        (response) =>
            response.url().includes('deleteAccount') && response.request().method() === 'POST',
    );
    await pressDialogButton(page, 'Delete everything');
    await expect(findButton(page, 'Create account')).toBeVisible();
    await deletion;

    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
        deletedAthlete.profileId,
    );
    await page.goto(duel.path);
    await expect(findByTestId(page, 'ranking-row')).toHaveText([/^1.*Former athlete$/, /^2.*Tess/]);
});
