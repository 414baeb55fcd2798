import AxeBuilder from '@axe-core/playwright';
import { MOTION_DURATION_MS, sizes } from '../../../frontend/theme/tokens.js';
import { expect, test as baseTest } from '../../e2e/support/test.js';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const DESKTOP = { width: 1280, height: 800 };
export const WALL_CLOCK_VIEWPORTS = [
    { width: 844, height: 390 },
    { width: 1920, height: 1080 },
];

// Logged when a test cuts the network, expects a refusal or injects a crash.
const EXPECTED_ERRORS =
    /Injected render failure|Failed to load resource|Could not reach Cloud Firestore|cleardot\.gif/;

async function findAccessibilityViolations(page) {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function findSmallTargets(page) {
    return page
        .locator('button, [role=tab], [role=radio], [role=checkbox], input:not([role=switch])')
        .filter({ visible: true })
        .evaluateAll(
            (elements, minSize) =>
                elements
                    .filter(
                        (element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize,
                    )
                    .map((element) => element.ariaLabel ?? element.textContent),
            sizes.touchTarget,
        );
}

async function captureState(page, name, { waitFor, extraViewports = [] }) {
    await expect(page.getByText(waitFor).filter({ visible: true }).first()).toBeVisible();
    for (const viewport of [...extraViewports, DESKTOP, PHONE, SMALL_PHONE]) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(MOTION_DURATION_MS);
        await page.screenshot({
            path: `screenshots/${viewport.width}x${viewport.height}/${name}.png`,
        });
    }
    expect.soft(await findAccessibilityViolations(page), `axe on ${name}`).toEqual([]);
    expect.soft(await findSmallTargets(page), `touch targets on ${name}`).toEqual([]);
}

export const test = baseTest.extend({
    /** Saves a state at every viewport once the text `waitFor` is visible, and audits it. */
    async capture({ page }, provide) {
        const consoleErrors = [];
        page.on('console', (message) => {
            if (message.type() === 'error' && !EXPECTED_ERRORS.test(message.text())) {
                consoleErrors.push(message.text());
            }
        });
        await provide((name, waitFor, extraViewports) =>
            captureState(page, name, { waitFor, extraViewports }),
        );
        expect(consoleErrors).toEqual([]);
    },
});
