import {
    buildRivalEntries,
    closeAtDeadline,
    createTestAthlete,
    createTestDuel,
    readDuelDocuments,
    updateStoredDuel,
} from '../support/emulatorData.js';
import {
    findButton,
    findByTestId,
    findField,
    findText,
    logScore,
    openDuelAs,
    pressButton,
    pressDialogButton,
    signOut,
    submitSignIn,
} from './support/actions.js';
import { waitForOfflineSupport } from './support/clockActions.js';
import {
    dropRequests,
    dropResponses,
    FIRESTORE_COMMIT,
    FIRESTORE_READ,
    FIRESTORE_TRANSACTION,
    restoreNetwork,
} from './support/networkFaults.js';
import { expect, test } from './support/test.js';

const SCORE_FIELDS = { Rounds: '12', 'Extra reps': '7' };

/** Leaves the host's score in the outbox until restoreNetwork is called. */
async function queueHostScore(page, duel) {
    await openDuelAs(page, duel.host, duel);
    await dropRequests(page, FIRESTORE_TRANSACTION);
    await logScore(page, SCORE_FIELDS);
    await expect(findText(page, 'is pending')).toBeVisible();
}

test('L4: a pending score survives an offline restart and is sent once', async ({ openDevice }) => {
    const duel = await createTestDuel();
    const page = await openDevice({ serviceWorkers: 'allow' });
    await openDuelAs(page, duel.host, duel);
    await waitForOfflineSupport(page);
    await page.context().setOffline(true);
    await logScore(page, SCORE_FIELDS);
    await expect(findText(page, 'The leaderboard needs a connection')).toBeVisible();
    await page.reload();
    await expect(findText(page, 'Your score of 12 + 7 is pending')).toBeVisible();

    await page.context().setOffline(false);
    await expect(findByTestId(page, 'ranking-row')).toContainText('12 + 7');
    expect(await readDuelDocuments(duel, 'scores')).toMatchObject([
        { rounds: 12, replacesSubmissionId: null },
    ]);
});

test('L4: a score that arrives after the close is shown as unranked', async ({ page }) => {
    const duel = await createTestDuel({ entries: buildRivalEntries(2) });
    await queueHostScore(page, duel);
    await closeAtDeadline(duel);
    await restoreNetwork(page);

    await expect(
        findText(page, 'Your score of 12 + 7 arrived after close, not ranked.'),
    ).toBeVisible();
    await expect(findText(page, 'Athlete 1 wins')).toBeVisible();
});

test('a score for a deleted duel says so', async ({ page }) => {
    const duel = await createTestDuel();
    await queueHostScore(page, duel);
    await updateStoredDuel(duel, { status: 'deleted' });
    await restoreNetwork(page);
    await expect(findText(page, 'wasn’t posted, because the host deleted the duel')).toBeVisible();
});

test('L5: a pending score waits for its owner while another athlete uses the device', async ({
    page,
}) => {
    const otherAthlete = await createTestAthlete('Jo');
    const duel = await createTestDuel({ entries: [{ athlete: otherAthlete }] });
    await queueHostScore(page, duel);
    await page.goto('/');
    await signOut(page);
    await pressDialogButton(page, 'Sign out anyway');
    await pressButton(page, 'Sign in');
    await restoreNetwork(page);
    await submitSignIn(page, otherAthlete);
    await expect(findText(page, 'Iron Tuesday')).toBeVisible();
    await expect(findText(page, '12 + 7')).toBeHidden();
    expect(await readDuelDocuments(duel, 'scores')).toEqual([]);

    await signOut(page);
    await pressButton(page, 'Sign in');
    await submitSignIn(page, duel.host);
    await expect
        .poll(() => readDuelDocuments(duel, 'scores'))
        .toMatchObject([{ profileId: duel.hostId }]);
});

test('L6: a closing score whose acknowledgement is lost shows as ranked', async ({ page }) => {
    const duel = await createTestDuel({ expectedAthletes: 2, entries: buildRivalEntries(1) });
    await openDuelAs(page, duel.host, duel);
    await dropResponses(page, FIRESTORE_COMMIT);
    await logScore(page, SCORE_FIELDS);
    const commitRequest = page.waitForRequest(FIRESTORE_COMMIT);
    await pressDialogButton(page, 'Post final score');
    await commitRequest;
    await dropRequests(page, FIRESTORE_READ);
    await expect(findText(page, 'You win')).toBeVisible();

    await restoreNetwork(page);
    await expect(findText(page, 'Your score of')).toBeHidden();
    await expect(findByTestId(page, 'ranking-row').first()).toContainText('12 + 7');
});

/** Queues 12 + 7 on `page`, and lets 9 + 0 from `secondPage` reach the server first. */
async function supersedeQueuedScore(page, secondPage) {
    const duel = await createTestDuel();
    await queueHostScore(page, duel);

    await openDuelAs(secondPage, duel.host, duel);
    await logScore(secondPage, { Rounds: '9' });
    await expect(findByTestId(secondPage, 'ranking-row')).toContainText('9 + 0');

    await restoreNetwork(page);
    await expect(findButton(page, 'Post it now')).toBeVisible();
    return duel;
}

test('L6: a waiting score does not overwrite a newer one from another device', async ({
    page,
    openDevice,
}) => {
    const duel = await supersedeQueuedScore(page, await openDevice());
    expect(await readDuelDocuments(duel, 'scores')).toMatchObject([{ rounds: 9 }]);
});

test('an edit starts from the posted score, not a superseded one', async ({ page, openDevice }) => {
    await supersedeQueuedScore(page, await openDevice());
    await pressButton(page, 'Edit your score');
    await expect(findField(page, 'Rounds')).toHaveValue('9');
});

test('a score queued in one browser tab appears in another', async ({ page, context }) => {
    const duel = await createTestDuel();
    await dropRequests(context, FIRESTORE_TRANSACTION);
    await openDuelAs(page, duel.host, duel);
    const secondTab = await context.newPage();
    await secondTab.goto('/');
    await expect(findText(secondTab, 'Iron Tuesday')).toBeVisible();
    await logScore(page, SCORE_FIELDS);
    await expect(findText(secondTab, 'is pending')).toBeVisible();
});
