import { fontNames } from '../theme/tokens';

/** Loads the fonts and registers the page's service worker, so the app works with no connection. */
export default function cacheAppFiles() {
    Promise.allSettled(Object.values(fontNames).map((name) => document.fonts.load(`1em ${name}`)));

    const scriptUrl = document.querySelector('meta[name="service-worker"]')?.content;
    // Private windows and some in-app browsers refuse service workers; the app then needs a connection.
    if (scriptUrl) navigator.serviceWorker?.register(scriptUrl).catch(() => {});
}
