/** Registers the service worker named by the served page, so the app opens with no connection. */
export default function cacheAppFiles() {
    const scriptUrl = document.querySelector('meta[name="service-worker"]')?.content;
    // Private windows and some in-app browsers refuse service workers; the app then needs a connection.
    if (scriptUrl) navigator.serviceWorker?.register(scriptUrl).catch(() => {});
}
