import { build } from 'esbuild';
import path from 'node:path';
import { getManifest } from 'workbox-build';
import { APP_SHELL_PATH, SERVICE_WORKER_PATH } from '../domain/appPaths.js';
import { resolveFromRoot } from './paths.js';

/** Bundles the service worker with the list of files in `publicDirectory` to precache. */
export default async function writeServiceWorker(publicDirectory, shellRevision) {
    const { manifestEntries } = await getManifest({
        globDirectory: publicDirectory,
        globPatterns: ['_expo/**/*.js', 'fonts/*.woff2'],
        dontCacheBustURLsMatching: /./,
        maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
        additionalManifestEntries: [{ url: APP_SHELL_PATH, revision: shellRevision }],
    });
    await build({
        entryPoints: [resolveFromRoot('frontend/platform/serviceWorker.web.js')],
        outfile: path.join(publicDirectory, SERVICE_WORKER_PATH),
        define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries) },
        bundle: true,
        minify: true,
    });
}
