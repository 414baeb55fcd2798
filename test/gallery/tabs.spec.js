import { closeAtDeadline, createTestAthlete, createTestDuel } from '../support/emulatorData.js';
import { addEntries } from '../../dev/sampleData/createRecords.js';
import { HOTEL_ROOM } from '../../dev/sampleData/sampleWorkouts.js';
import { createAmrapResult, createFinishedResult } from '../../domain/scores/scoreResult.js';
import { openTab, pressButton, signIn } from '../e2e/support/actions.js';
import { FIRESTORE_ANY, holdRequests } from '../e2e/support/networkFaults.js';
import { buildForTimeWorkout } from '../support/fixtures.js';
import { createLongestDuel, createTypicalDuel } from './support/galleryData.js';
import { test } from './support/test.js';

async function addHostScore(duel, result) {
    await addEntries(duel, [{ athlete: duel.host, result }]);
    return duel;
}

test('empty, loading and offline tabs', async ({ page, context, capture }) => {
    await signIn(page, await createTestAthlete('Mika'));
    await capture('home-empty', 'No duels yet');
    await openTab(page, 'History');
    await capture('history-empty', 'Finished duels appear here.');
    await openTab(page, 'Profile');
    await capture('profile-empty', 'Win five duels.');

    await holdRequests(page, FIRESTORE_ANY);
    await page.reload();
    await capture('profile-loading', 'Loading your badges');
    await context.setOffline(true);
    await capture('profile-offline', 'No connection');
    await context.setOffline(false);
    await page.goto('/history');
    await capture('history-loading', 'Loading your history');
    await context.setOffline(true);
    await capture('history-offline', 'No connection');
    await openTab(page, 'Home');
    await capture('home-offline', 'Your duels will show up');
});

test('a loading Home and a crash', async ({ page, capture }) => {
    const athlete = await createTestAthlete('Mika');
    await signIn(page, athlete);
    await holdRequests(page, FIRESTORE_ANY);
    await page.addInitScript(
        (key) => localStorage.removeItem(key),
        `chalkoff:${athlete.profileId}:duels`,
    );
    await page.reload();
    await capture('home-loading', 'Loading your duels');

    await page.evaluate(() => {
        // eslint-disable-next-line no-extend-native -- Makes the next Stepper throw as it renders.
        Array.prototype.findLast = () => {
            throw new Error('Injected render failure.');
        };
    });
    await pressButton(page, 'Generate WOD');
    await capture('crash', 'Chalkoff hit a snag');
});

test('full tabs', async ({ page, capture }) => {
    const { host } = await createLongestDuel();
    await closeAtDeadline(
        await addHostScore(
            await createTypicalDuel({ host, workout: HOTEL_ROOM }),
            createAmrapResult(6, 0),
        ),
    );
    await closeAtDeadline(
        await addHostScore(await createTypicalDuel({ host }), createAmrapResult(7, 3)),
    );
    await closeAtDeadline(await createTypicalDuel({ host }));
    await addHostScore(
        await createTestDuel({ host, workout: buildForTimeWorkout(), deadlineHours: 18 }),
        createFinishedResult(301),
    );
    await addHostScore(
        await createTypicalDuel({ host, deadlineHours: 120 }),
        createAmrapResult(4, 0),
    );

    await signIn(page, host);
    await capture('home', '3rd');
    await openTab(page, 'Profile');
    await page.reload();
    await capture('profile', '1 of 5');
    await pressButton(page, 'Delete account');
    await capture('profile-delete', 'Delete your account?');
    await pressButton(page, 'Cancel');
    await openTab(page, 'History');
    await capture('history', '1st of 3');
    await pressButton(page, 'All duels');
    await capture('history-filter', 'Done');
});
