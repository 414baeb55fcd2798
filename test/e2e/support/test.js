import { test as baseTest, expect } from '@playwright/test';
import { restoreNetwork } from './networkFaults.js';

export { expect };

function collectPageErrors(context, messages) {
    context.on('weberror', (webError) => messages.push(webError.error().stack));
}

export const test = baseTest.extend({
    /** Fails any test in which the app throws an uncaught error. */
    pageErrors: [
        async ({ context }, provide) => {
            const messages = [];
            collectPageErrors(context, messages);
            await provide(messages);
            // A request that is still being intercepted would otherwise fail the finished test.
            await Promise.all(context.pages().map(restoreNetwork));
            expect(messages).toEqual([]);
        },
        { auto: true },
    ],

    /** Returns a page in a new browser context, which shares no storage with the others. */
    async openDevice({ browser, pageErrors }, provide) {
        const contexts = [];
        await provide(async (options) => {
            const context = await browser.newContext(options);
            contexts.push(context);
            collectPageErrors(context, pageErrors);
            return context.newPage();
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
});
