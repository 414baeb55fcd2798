export const FIRESTORE_READ = /documents:batchGet/;
export const FIRESTORE_COMMIT = /documents:commit/;
export const FIRESTORE_TRANSACTION = /documents:(batchGet|commit)/;
export const FIRESTORE_ANY = /google\.firestore|documents:/;

/** Drops requests to `urlPattern` before they reach the server. */
export function dropRequests(page, urlPattern) {
    return page.route(urlPattern, (route) => route.abort());
}

/** Lets requests to `urlPattern` reach the server, and drops their responses. */
export function dropResponses(page, urlPattern) {
    return page.route(urlPattern, async (route) => {
        await route.fetch();
        await route.abort();
    });
}

export function restoreNetwork(page) {
    return page.unrouteAll({ behavior: 'ignoreErrors' });
}

/** Delays requests to `urlPattern` until the returned function is called. */
export async function holdRequests(page, urlPattern) {
    let releaseRequests;
    const released = new Promise((resolve) => {
        releaseRequests = resolve;
    });
    await page.route(urlPattern, (route) => released.then(() => route.fallback()));
    return releaseRequests;
}

/** Runs in the page. Delays Firestore's snapshots until `window.releaseListenResponses` is called. */
export function holdListenResponses() {
    const { promise: released, resolve } = Promise.withResolvers();
    const sendRequest = window.fetch;
    window.releaseListenResponses = resolve;
    window.fetch = async (...args) => {
        const response = await sendRequest(...args);
        if (/Listen.*RID=rpc/.test(response.url)) await released;
        return response;
    };
}
