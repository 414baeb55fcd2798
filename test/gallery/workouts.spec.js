import { createTestAthlete } from '../support/emulatorData.js';
import { fillFields, openDuelAs, pressButton, signIn } from '../e2e/support/actions.js';
import { dropRequests, holdRequests } from '../e2e/support/networkFaults.js';
import { createLongestDuel } from './support/galleryData.js';
import { test } from './support/test.js';

test('Generate WOD', async ({ page, context, capture }) => {
    await signIn(page, await createTestAthlete('Mika'));
    await pressButton(page, 'Generate WOD');
    await capture('generate-empty', 'Emphasis');
    await pressButton(page, 'Change');
    for (const name of ['Kettlebell', 'Jump rope']) {
        await page.getByRole('checkbox', { name }).click();
    }
    await capture('generate-equipment', 'What do you have?');
    await pressButton(page, 'Done');
    const releaseRequests = await holdRequests(page, /generateWorkout/);
    await pressButton(page, 'Generate workout');
    await capture('generate-loading', 'Your coach is planning');
    releaseRequests();
    await capture('generate', 'Regenerate');
    await dropRequests(page, /generateWorkout/);
    await pressButton(page, 'Regenerate');
    await capture('generate-error', 'Coach is busy');
    await context.setOffline(true);
    await capture('generate-offline', 'Needs connection');
});

test('the editor', async ({ page, context, capture }) => {
    const duel = await createLongestDuel();
    await openDuelAs(page, duel.host, duel);
    await pressButton(page, 'More options');
    await capture('duel-menu', 'Delete duel');
    await pressButton(page, 'Use this workout again');
    await capture('editor-longest', 'Movement 12');
    await pressButton(page, 'Start over');
    await capture('editor-empty', 'Movement 1');
    await fillFields(page, {
        'Movement 1 name': 'kb',
        'Movement 1 load': '2,2,5',
        Title: 'Garage Grinder',
    });
    await pressButton(page, 'Create duel');
    await fillFields(page, { 'Movement 1 name': 'kb s' });
    await capture('editor-error', 'load as one number');
    await pressButton(page, 'Start from a classic');
    await capture('classics', 'Murph');
    await pressButton(page, /^Fran/);
    await pressButton(page, 'Replace it');
    await context.setOffline(true);
    await capture('editor-offline', 'Go online');
});
