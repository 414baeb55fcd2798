import { build } from 'esbuild';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

/** Bundles `packageDirectory`/index.js into lib/. The package's own dependencies stay external. */
export default async function bundleFunctions(packageDirectory) {
    const manifest = JSON.parse(await readFile(path.join(packageDirectory, 'package.json')));
    const outputDirectory = path.join(packageDirectory, 'lib');
    await rm(outputDirectory, { recursive: true, force: true });
    await build({
        entryPoints: [path.join(packageDirectory, 'index.js')],
        outdir: outputDirectory,
        external: Object.keys(manifest.dependencies),
        bundle: true,
        splitting: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        // The duel page renders the app's components, so they resolve as they do for the web.
        resolveExtensions: ['.web.js', '.js', '.json'],
        mainFields: ['module', 'main'],
        loader: { '.js': 'jsx' },
        jsx: 'automatic',
        logLevel: 'warning',
    });
}
