import { expect } from '@playwright/test';
import { createTestAthlete, createTestDuel } from '../../support/emulatorData.js';
import { findByTestId, openDuelAs, pressButton, signIn } from './actions.js';

/** Makes the page's wall clock wrong by `offsetMs`, leaving its timers real. */
export function shiftDeviceClock(page, offsetMs) {
    return page.addInitScript((shiftMs) => {
        const getRealNow = Date.now;
        Date.now = () => getRealNow() + shiftMs;
    }, offsetMs);
}

/** Creates a duel and brings its host and one guest into the lobby. */
export async function gatherInLobby(hostPage, guestPage, request) {
    const guest = await createTestAthlete('Jo');
    const duel = await createTestDuel({ ...request, entries: [{ athlete: guest }] });
    await Promise.all([openDuelAs(hostPage, duel.host, duel), signIn(guestPage, guest)]);
    await pressButton(hostPage, 'Start live session');
    await pressButton(guestPage, 'Enter lobby');
    await expect(findByTestId(hostPage, 'lobby-member')).toHaveCount(2);
    await expect(guestPage.getByText('starts the clock')).toBeVisible();
    return { duel, guest };
}

/** Records the true time at which the page first shows each value of the countdown and the clock. */
export function recordShownDigits(page) {
    return page.evaluateHandle(() => {
        const shownAt = {};
        new MutationObserver(() => {
            const digits = document.querySelector(
                '[data-testid=countdown-digit], [data-testid=clock-digits]',
            );
            if (digits) shownAt[digits.textContent] ??= performance.timeOrigin + performance.now();
        }).observe(document.body, { subtree: true, childList: true, characterData: true });
        return shownAt;
    });
}
