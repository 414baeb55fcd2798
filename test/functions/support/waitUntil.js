import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls `read` and resolves to its first value that `predicate` accepts. */
export default async function waitUntil(read, predicate, timeoutMs = 45000) {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        const value = await read();
        if (predicate(value)) return value;
        if (Date.now() > deadline) {
            throw new Error(
                `Timed out after ${timeoutMs} ms. Last value: ${JSON.stringify(value)}`,
            );
        }
        await setTimeout(POLL_INTERVAL_MS);
    }
}
