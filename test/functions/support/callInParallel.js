/** Runs `call(index)` `callCount` times at once, and resolves to `{ responses, errorCodes }`. */
export default async function callInParallel(callCount, call) {
    const outcomes = await Promise.allSettled(
        Array.from({ length: callCount }, (_, index) => call(index)),
    );
    return {
        responses: outcomes
            .filter(({ status }) => status === 'fulfilled')
            .map(({ value }) => value),
        errorCodes: outcomes
            .filter(({ status }) => status === 'rejected')
            .map(({ reason }) => reason.code),
    };
}
