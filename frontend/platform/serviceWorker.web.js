import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';
import { APP_SHELL_PATH } from '../../domain/appPaths';

const NETWORK_TIMEOUT_SEC = 5;

// A new release takes over at once, and its activation deletes the previous release's files.
self.skipWaiting();
clientsClaim();
precacheAndRoute(self.__WB_MANIFEST);

// Pages are never cached, because a duel can be deleted. Offline, the shell starts the app.
const pageStrategy = new NetworkOnly({
    networkTimeoutSeconds: NETWORK_TIMEOUT_SEC,
    plugins: [new PrecacheFallbackPlugin({ fallbackURL: APP_SHELL_PATH })],
});
registerRoute(new NavigationRoute(pageStrategy));
