import { readDuelDocuments, updateStoredDuel } from '../support/emulatorData.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { getDuelRef } from '../../functions/database.js';
import { buildForTimeWorkout } from '../support/fixtures.js';
import {
    findButton,
    findByTestId,
    findText,
    pressButton,
    pressDialogButton,
    signIn,
} from './support/actions.js';
import { findClockDigits, findRoundTarget } from './support/clockActions.js';
import { gatherInLobby } from './support/liveActions.js';
import { expect, test as baseTest } from './support/test.js';

const test = baseTest.extend({
    async lobby({ page: hostPage, openDevice }, provide) {
        const guestPage = await openDevice();
        await provide({
            hostPage,
            guestPage,
            ...(await gatherInLobby(hostPage, guestPage, { workout: buildForTimeWorkout() })),
        });
    },
});

const expectRunningClock = (page) => expect(findClockDigits(page)).toHaveText(/^00:(?!00)/);

function ageHeartbeat(duel, profileId, ageMs) {
    return getDuelRef(duel.id)
        .collection('heartbeats')
        .doc(profileId)
        .update({ heartbeatAt: new Date(Date.now() - ageMs) });
}

async function startRace({ hostPage, guestPage }) {
    await pressButton(hostPage, 'Start');
    await Promise.all([hostPage, guestPage].map(expectRunningClock));
    await expect(findButton(guestPage, 'Pause')).toBeHidden();
}

test('the host sees who is ready, also after a reload', async ({
    lobby: { hostPage, guestPage },
}) => {
    await pressButton(guestPage, 'I’m ready');
    await hostPage.reload();
    await expect(findText(hostPage, '2 of 2 ready')).toBeVisible();
});

test('a finish reaches rivals and is posted as a live score', async ({ lobby }) => {
    await startRace(lobby);
    await pressButton(lobby.guestPage, 'Done');
    await expect(findByTestId(lobby.hostPage, 'rival-progress')).toContainText('done in 0:');
    await pressButton(lobby.guestPage, 'Submit score');
    await pressButton(lobby.guestPage, 'Yes, post it');
    await expect
        .poll(() => readDuelDocuments(lobby.duel, 'scores'))
        .toMatchObject([{ mode: 'live' }]);
});

test('a second session can follow once everyone has finished', async ({ lobby }) => {
    await startRace(lobby);
    for (const page of [lobby.hostPage, lobby.guestPage]) {
        await pressButton(page, 'Done');
        await pressButton(page, 'Submit score');
        await pressButton(page, 'Yes, post it');
        await expect(findButton(page, 'Invite friends')).toBeVisible();
        await pressButton(page, 'Back');
    }
    await pressButton(lobby.hostPage, 'Start live session');
    await pressButton(lobby.guestPage, 'Enter lobby');
    await expect(findText(lobby.guestPage, 'You already have a score here')).toBeVisible();
    await startRace(lobby);
});

test('an athlete stays in the lobby when their second device leaves', async ({
    lobby: { duel, guest },
    openDevice,
}) => {
    const presenceRef = getDuelRef(duel.id).collection('presence').doc(guest.profileId);
    const readCreateTime = async () => (await presenceRef.get()).createTime?.toMillis() ?? 0;
    const firstCreateTime = await readCreateTime();
    const secondPage = await openDevice();
    await signIn(secondPage, guest);
    await pressButton(secondPage, 'Enter lobby');
    await expect(findByTestId(secondPage, 'lobby-member')).toHaveCount(2);
    await pressButton(secondPage, 'Back');
    await expect.poll(readCreateTime).toBeGreaterThan(firstCreateTime);
});

test('a late receiver starts already elapsed', async ({ lobby: { hostPage, guestPage } }) => {
    const lobbyUrl = guestPage.url();
    await guestPage.goto('about:blank');
    await pressButton(hostPage, 'Start');
    await expect(findClockDigits(hostPage)).toHaveText(/^00:(?!0[0-3])/);
    await guestPage.goto(lobbyUrl);
    expect(await findClockDigits(guestPage).textContent()).toMatch(/^00:(?!0[0-3])/);
});

test('the lobby closes for everyone when the host leaves', async ({
    lobby: { hostPage, guestPage, duel },
}) => {
    await pressButton(hostPage, 'Back');
    await pressDialogButton(hostPage, 'Close lobby');
    await expect(findText(guestPage, `${duel.hostName} left before the start`)).toBeVisible();
    await expect(findButton(hostPage, 'Start live session')).toBeVisible();
});

test('the lobby closes when the host has been silent for 60 s', async ({
    lobby: { hostPage, guestPage, duel },
}) => {
    await hostPage.close();
    await updateStoredDuel(duel, { liveOpenedAt: new Date(Date.now() - 2 * MINUTE_MS) });
    await ageHeartbeat(duel, duel.hostId, MINUTE_MS);
    await expect(
        findText(guestPage, `${duel.hostName} lost connection before the start`),
    ).toBeVisible();
});

test('a guest who leaves disappears from the lobby', async ({ lobby: { hostPage, guestPage } }) => {
    await pressButton(guestPage, 'Back');
    await expect(findByTestId(hostPage, 'lobby-member')).toHaveCount(1);
});

test('a silent guest disappears, and returns on reconnecting', async ({
    lobby: { hostPage, guestPage, duel, guest },
}) => {
    await guestPage.context().setOffline(true);
    await ageHeartbeat(duel, guest.profileId, 24000);
    await expect(findByTestId(hostPage, 'lobby-member')).toHaveCount(1);
    await guestPage.context().setOffline(false);
    await expect(findByTestId(hostPage, 'lobby-member')).toHaveCount(2);
});

test('a round counted offline reaches rivals after the reconnect', async ({
    lobby: { hostPage, guestPage },
}) => {
    await pressButton(hostPage, 'Start');
    await expectRunningClock(guestPage);
    await guestPage.context().setOffline(true);
    await findRoundTarget(guestPage).click();
    await expect(findRoundTarget(guestPage)).toContainText('2/3');

    await guestPage.context().setOffline(false);
    await expect(findByTestId(hostPage, 'rival-progress')).toContainText('1 round');
});

test('a start that cannot finish before the deadline is refused', async ({
    lobby: { hostPage, duel },
}) => {
    await updateStoredDuel(duel, { deadline: new Date(Date.now() + 5 * MINUTE_MS) });
    await expect(hostPage.getByRole('alert')).toContainText('too soon to finish the workout');
    await expect(findButton(hostPage, 'Start')).toBeDisabled();
});
