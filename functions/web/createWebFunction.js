import { onRequest } from 'firebase-functions/https';

/**
 * Returns the HTTP function that serves duel pages and the web build in `settings.buildDirectory`.
 * `backendOrigins` are the origins that the page may call. `appId`, `appleTeamId` and
 * `androidFingerprints` fill the .well-known files.
 */
export default function createWebFunction({ minInstances = 0, ...settings }) {
    // Loading on first use keeps React out of the other functions' cold starts.
    let webAppPromise;
    return onRequest(
        { minInstances, memory: '512MiB', invoker: 'public' },
        async (request, response) => {
            webAppPromise ??= import('./createWebApp.js').then((module) =>
                module.default(settings),
            );
            (await webAppPromise)(request, response);
        },
    );
}
