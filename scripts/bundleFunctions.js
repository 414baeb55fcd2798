import { build } from 'esbuild';
import { readFile, rm } from 'node:fs/promises';
import { resolveFromRoot } from './paths.js';

// Bundled CommonJS packages call require() for the external ones.
const REQUIRE_SHIM =
    "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);";

/** Bundles a server entry. The dependencies in functions/package.json stay external. */
export default async function bundleFunctions(entryPath, outputDirectory) {
    const manifest = JSON.parse(await readFile(resolveFromRoot('functions/package.json')));
    await rm(outputDirectory, { recursive: true, force: true });
    await build({
        entryPoints: [entryPath],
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
        banner: { js: REQUIRE_SHIM },
        logLevel: 'warning',
    });
}
