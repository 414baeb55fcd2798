import { closeAtDeadline, createCredentials, createTestDuel } from '../support/emulatorData.js';
import {
    fillFields,
    pressButton,
    submitSignIn,
    submitSignUp,
    waitForApp,
} from '../e2e/support/actions.js';
import { FIRESTORE_ANY, holdRequests } from '../e2e/support/networkFaults.js';
import { createLongestDuel, createTypicalDuel } from './support/galleryData.js';
import { test } from './support/test.js';

test('welcome and sign-in', async ({ page, capture }) => {
    const duel = await createTestDuel();
    await page.goto('/');
    await capture('welcome', 'One winner');
    await pressButton(page, 'Sign in');
    await submitSignIn(page, createCredentials('Rowan'));
    await capture('sign-in-error', 'don’t match');
    await pressButton(page, 'Forgot your password?');
    await capture('reset-password', 'Locked out?');
    await fillFields(page, { Email: duel.host.email });
    await pressButton(page, 'Send reset link');
    await capture('reset-password-sent', 'Check your inbox');
    await page.goto('/sign-up');
    await pressButton(page, 'Create account');
    await capture('sign-up-error', '2 to 20');
    await submitSignUp(page, { ...createCredentials('Rowan'), name: duel.hostName });
    await capture('choose-name-taken', 'That name is taken');
});

test('entering a code', async ({ page, context, capture }) => {
    await holdRequests(page, FIRESTORE_ANY);
    await page.goto('/code');
    await pressButton(page, 'Open duel');
    await capture('enter-code-error', 'No duel code');
    await fillFields(page, { 'Code or link': 'K7M2QX4P' });
    await pressButton(page, 'Open duel');
    await capture('duel-loading', 'Opening the duel');
    await context.setOffline(true);
    await capture('duel-offline', 'No connection');
});

test('the preview', async ({ page, context, capture }) => {
    const [emptyDuel, typicalDuel, longestDuel] = await Promise.all([
        createTestDuel(),
        createTypicalDuel(),
        createLongestDuel(),
    ]);
    await page.goto('/d/ZZZZZZZZ');
    await capture('preview-unavailable', 'no longer available');
    await page.goto(emptyDuel.path);
    await capture('preview-empty', 'Be the first');
    await page.goto(longestDuel.path);
    await capture('preview-longest', 'challenges you');
    await page.goto(typicalDuel.path);
    await waitForApp(page);
    await capture('preview', 'challenges you');
    await context.setOffline(true);
    await capture('preview-offline', 'No connection');
    await context.setOffline(false);
    await closeAtDeadline(typicalDuel);
    await capture('preview-closed', 'Jo wins');
});
