import { getMedian } from '../../bench/support/statistics.js';

const WARM_UP_COUNT = 2;

async function measureMs(run) {
    const startTime = performance.now();
    await run();
    return performance.now() - startTime;
}

/**
 * Resolves to the median time of the callable `name` over that of emptyCallable, called in turns.
 * `prepareCall(index)` is not timed, and resolves to the `{ client, data }` of one call.
 */
export default async function measureCallRatio(name, sampleCount, prepareCall) {
    const emptyTimes = [];
    const callTimes = [];
    for (let index = 0; index < WARM_UP_COUNT + sampleCount; index += 1) {
        const { client, data } = await prepareCall(index);
        emptyTimes.push(await measureMs(() => client.callFunction('emptyCallable')));
        callTimes.push(await measureMs(() => client.callFunction(name, data)));
    }
    return getMedian(callTimes.slice(WARM_UP_COUNT)) / getMedian(emptyTimes.slice(WARM_UP_COUNT));
}
