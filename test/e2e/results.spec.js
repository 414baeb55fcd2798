import {
    buildRival,
    buildRivalEntries,
    closeAtDeadline,
    createTestAthlete,
    createTestDuel,
    updateStoredDuel,
} from '../support/emulatorData.js';
import { addEntries } from '../../dev/sampleData/createRecords.js';
import { computeDeadline } from '../../domain/duels/deadline.js';
import { DEFAULT_DEADLINE_HOURS } from '../../domain/limits.js';
import { createAmrapResult } from '../../domain/scores/scoreResult.js';
import { database, getProfileRef } from '../../functions/database.js';
import { buildAmrapWorkout } from '../support/fixtures.js';
import {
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
} from './support/actions.js';
import { expect, test } from './support/test.js';

/** Writes `count` History rows, newest first, of which every tenth is a win. */
function writeHistory({ profileId }, count) {
    const batch = database.batch();
    for (let index = 0; index < count; index += 1) {
        const isWin = index % 10 === 0;
        const duelId = String(index).padStart(8, '0');
        batch.set(getProfileRef(profileId).collection('results').doc(duelId), {
            duelId,
            workout: buildAmrapWorkout({ title: `Duel ${index}.` }),
            closedAt: new Date(Date.now() - index * 1000),
            outcome: isWin ? 'win' : 'loss',
            rank: isWin ? 1 : 2,
            scoreCount: 2,
            result: createAmrapResult(5, 0),
        });
    }
    return batch.commit();
}

test('the closing score crowns its winner, with confetti once', async ({ page }) => {
    const duel = await createTestDuel({ expectedAthletes: 2, entries: buildRivalEntries(1) });
    await openDuelAs(page, duel.host, duel);
    await logScore(page, { Rounds: '8' });
    await pressDialogButton(page, 'Post final score');
    await Promise.all([
        expect(page.getByTestId('confetti')).toBeAttached(),
        expect(findText(page, /Badges? earned: First win/)).toBeVisible(),
    ]);

    await page.reload();
    await expect(findText(page, 'You win')).toBeVisible();
    expect(await page.getByTestId('confetti').count()).toBe(0);
});

test('Duel Detail names who is awaited', async ({ page }) => {
    const duel = await createTestDuel({
        expectedAthletes: 3,
        entries: [{ athlete: buildRival('Tess') }],
    });
    await openDuelAs(page, duel.host, duel);
    await expect(findText(page, 'Waiting for Tess. 1 more athlete is expected.')).toBeVisible();
    await expect(findButton(page, 'Nudge the group')).toBeVisible();
});

test('notes and splits are shown to participants only', async ({ page, openDevice }) => {
    const entry = {
        athlete: buildRival('Tess'),
        result: createAmrapResult(2, 0),
        note: 'Brutal',
        splitsSec: [100, 215],
    };
    const duel = await createTestDuel({ entries: [entry] });
    await openDuelAs(page, duel.host, duel);
    await pressButton(page, 'Leaderboard');
    await pressButton(page, /Brutal/);
    await expect(findByTestId(page, 'split-list')).toHaveText('Round 11:40Round 21:55');

    const visitorPage = await openDevice();
    await visitorPage.goto(`${duel.path}/leaderboard`);
    await expect(findByTestId(visitorPage, 'ranking-row').first()).toContainText('Tess2 + 0');
});

test('Rematch opens a copy in the editor', async ({ page }) => {
    const duel = await createTestDuel({ entries: buildRivalEntries(2) });
    await openDuelAs(page, duel.host, duel);
    await closeAtDeadline(duel);
    await pressButton(page, 'Rematch');
    await expect(findField(page, 'Movement 1 name')).toHaveValue('Kettlebell swings');
});

test('History loads older pages as it scrolls', async ({ page }) => {
    const athlete = await createTestAthlete('Mika');
    await writeHistory(athlete, 45);
    await signIn(page, athlete);
    await openTab(page, 'History');
    await expect(async () => {
        await findByTestId(page, 'result-card').last().scrollIntoViewIfNeeded();
        expect(await findByTestId(page, 'result-card').last().textContent()).toContain('Duel 44.');
    }).toPass({ intervals: [200] });
});

test('the wins filter hides losses', async ({ page }) => {
    const athlete = await createTestAthlete('Mika');
    await writeHistory(athlete, 25);
    await signIn(page, athlete);
    await openTab(page, 'History');
    await pressButton(page, 'All duels');
    await page.getByRole('radio', { name: 'Wins' }).click();
    await expect(findByTestId(page, 'result-card')).toHaveText([
        /Duel 0\./,
        /Duel 10\./,
        /Duel 20\./,
    ]);
});

test('a notification reaches the host’s device and opens the duel', async ({ page }) => {
    const duel = await createTestDuel();
    await signIn(page, duel.host);
    await openTab(page, 'Profile');
    await page.getByRole('switch', { name: 'Notifications' }).click();
    await expect
        .poll(async () => (await getProfileRef(duel.hostId).get()).get('pushToken'))
        .not.toBeNull();

    await addEntries(duel, [{ athlete: buildRival('Tess') }]);
    await pressButton(page, /Tess joined/);
    await expect(findByTestId(page, 'participant-list')).toContainText('Tess');
});

test('R5: a 7-day duel across a clock change ends at one instant for everyone', async ({
    openDevice,
}) => {
    const duel = await createTestDuel();
    const createdAt = Date.parse('2027-03-25T18:00+01:00');
    // Stored as closed, so that the result does not depend on today's date.
    await updateStoredDuel(duel, {
        status: 'closed',
        deadline: new Date(computeDeadline(createdAt, DEFAULT_DEADLINE_HOURS)),
    });

    const page = await openDevice({ timezoneId: 'Europe/Berlin' });
    await signIn(page, duel.host);
    await page.goto(duel.path);
    await expect(findText(page, 'Thu 1 Apr, 19:00')).toBeVisible();
});
