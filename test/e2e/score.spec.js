import {
    buildRival,
    createTestAthlete,
    createTestDuel,
    readDuelDocuments,
} from '../support/emulatorData.js';
import { HOTEL_ROOM } from '../../dev/sampleData/sampleWorkouts.js';
import { createAmrapResult, createFinishedResult } from '../../domain/scores/scoreResult.js';
import { buildForTimeWorkout } from '../support/fixtures.js';
import {
    fillFields,
    findButton,
    findByTestId,
    findField,
    findText,
    openDuelAs,
    pressButton,
    pressDialogButton,
} from './support/actions.js';
import { countRounds, startSoloClockAsHost } from './support/clockActions.js';
import { expect, test } from './support/test.js';

async function openScoreEntry(page, workout) {
    const duel = await createTestDuel({ workout });
    await openDuelAs(page, duel.host, duel);
    await pressButton(page, 'Log a score without the clock');
}

async function createScoredDuel(note) {
    const host = await createTestAthlete('Mika');
    return createTestDuel({
        host,
        entries: [{ athlete: host, result: createAmrapResult(6, 0), note }],
    });
}

async function editScore(page, valueByLabel) {
    await pressButton(page, 'Edit your score');
    await fillFields(page, valueByLabel);
    await pressButton(page, 'Submit score');
}

test('T4: a typed time is echoed, and each bad one names its cause', async ({ page }) => {
    await openScoreEntry(page, buildForTimeWorkout({ durationSec: 1200 }));
    const messageByText = {
        '12,34': '12 min 34 s',
        '12:75': 'Seconds go up to 59.',
        '0:00': 'at least 1 second',
        '20:01': 'over the 20:00 cap',
    };
    for (const [text, message] of Object.entries(messageByText)) {
        await fillFields(page, { 'Finish time': text });
        await findField(page, 'Finish time').blur();
        await expect(findText(page, message)).toBeVisible();
    }
});

test('T5: a whole round of extra reps is offered as one more round', async ({ page }) => {
    await openScoreEntry(page, HOTEL_ROOM);
    await fillFields(page, { Rounds: '4', 'Extra reps': '31' });
    await pressButton(page, 'Make it 1 more round + 0');
    await pressButton(page, 'Submit score');
    await expect(findByTestId(page, 'ranking-row')).toContainText('5 + 0155 reps');
});

test('tapping where one stopped gives the reps at the cap', async ({ page }) => {
    await openScoreEntry(page, buildForTimeWorkout());
    await page.getByRole('radio', { name: 'I didn’t finish' }).click();
    await pressButton(page, 'Increase round');
    await pressButton(page, '15 Pull-ups');
    await pressButton(page, '+5');
    await expect(findField(page, 'Total reps at the cap')).toHaveValue('62');
});

test('an unsubmitted result survives a restart', async ({ page }) => {
    const duel = await createTestDuel();
    await startSoloClockAsHost(page, duel);
    await countRounds(page, 3, 100000);
    await page.clock.fastForward('12:00');
    await fillFields(page, { 'Extra reps': '9', Note: 'Grip went' });
    await page.goto('/');
    await pressButton(page, 'Log your score');
    await pressButton(page, 'Submit score');
    await expect
        .poll(() => readDuelDocuments(duel, 'scores'))
        .toMatchObject([{ rounds: 3, extraReps: 9 }]);
    expect(await readDuelDocuments(duel, 'scoreDetails')).toMatchObject([{ note: 'Grip went' }]);
});

test('a worse repeat attempt asks before it replaces the score', async ({ page }) => {
    await startSoloClockAsHost(page, await createScoredDuel());
    await pressButton(page, 'Leave the clock');
    await pressDialogButton(page, 'Stop and log my score');
    await pressButton(page, 'Submit score');
    await expect(page.getByRole('dialog')).toContainText(
        'You already have 6 + 0. This attempt is 0 + 0.',
    );
});

test('R3: a note edit keeps a tie-break, and a result edit loses it', async ({
    page: pageA,
    openDevice,
}) => {
    const [athleteA, athleteC] = await Promise.all([
        createTestAthlete('Ada'),
        createTestAthlete('Cy'),
    ]);
    const duel = await createTestDuel({
        host: athleteA,
        workout: buildForTimeWorkout(),
        expectedAthletes: 4,
        entries: [
            {
                athlete: athleteC,
                result: createFinishedResult(540),
                submittedAt: Date.now() - 3000,
            },
            {
                athlete: athleteA,
                result: createFinishedResult(300),
                submittedAt: Date.now() - 2000,
            },
            {
                athlete: buildRival('Bo'),
                result: createFinishedResult(300),
                submittedAt: Date.now() - 1000,
            },
        ],
    });
    const pageC = await openDevice();
    await Promise.all([openDuelAs(pageA, athleteA, duel), openDuelAs(pageC, athleteC, duel)]);
    await editScore(pageC, { 'Finish time': '5:00' });
    await editScore(pageA, { Note: 'Unbroken' });

    for (const page of [pageA, pageC]) {
        await expect(findByTestId(page, 'ranking-row')).toHaveText([
            /Ada.*Unbroken5:00tie: posted first/,
            /Bo5:00/,
            /Cy.*5:00/,
        ]);
    }
});

test('an abandoned edit is labelled and can be undone', async ({ page }) => {
    const duel = await createScoredDuel();
    await openDuelAs(page, duel.host, duel);
    await pressButton(page, 'Edit your score');
    await fillFields(page, { Rounds: '3' });
    await pressButton(page, 'Back');
    await pressButton(page, 'Edit your score');
    await pressButton(page, 'Undo changes');
    await expect(findField(page, 'Rounds')).toHaveValue('6');
});

test('the leaderboard offers a running attempt instead of an edit', async ({ page }) => {
    await startSoloClockAsHost(page, await createScoredDuel());
    await pressButton(page, 'Leave the clock');
    await pressDialogButton(page, 'Leave it running');
    await pressButton(page, 'Leaderboard');
    await expect(findButton(page, 'Invite friends')).toBeVisible();
    await expect(findButton(page, 'Back to the clock')).toBeVisible();
});

test('editing a result keeps its note', async ({ page }) => {
    const duel = await createScoredDuel('Hot day');
    await openDuelAs(page, duel.host, duel);
    await editScore(page, { 'Extra reps': '3' });
    await expect(findByTestId(page, 'ranking-row')).toContainText('6 + 3');
    expect(await readDuelDocuments(duel, 'scoreDetails')).toMatchObject([{ note: 'Hot day' }]);
});
