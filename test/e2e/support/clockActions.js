import { expect } from '@playwright/test';
import { GET_SET_MS } from '../../../domain/clock/attemptTransitions.js';
import { findByTestId, openDuelAs, pressButton } from './actions.js';

export const findClockDigits = (page) => findByTestId(page, 'clock-digits');
export const findRoundTarget = (page) => findByTestId(page, 'round-target');

/** Starts a solo attempt from Duel Detail and skips its get-set time. Needs `page.clock` installed. */
export async function startSoloClock(page) {
    await pressButton(page, 'Start solo attempt');
    await expect(findByTestId(page, 'countdown-digit')).toBeVisible();
    await page.clock.fastForward(GET_SET_MS);
    await expect(findClockDigits(page)).toBeVisible();
}

export async function startSoloClockAsHost(page, duel) {
    await page.clock.install();
    await openDuelAs(page, duel.host, duel);
    await startSoloClock(page);
}

export async function countRounds(page, roundCount, roundMs) {
    for (let index = 0; index < roundCount; index += 1) {
        await page.clock.fastForward(roundMs);
        await findRoundTarget(page).click();
    }
}

/** Waits until the service worker holds the app's files, which also means that every screen is loaded. */
export function waitForOfflineSupport(page) {
    return expect
        .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null))
        .toBe(true);
}
