import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { FAVICON_PATH, LINK_IMAGE_PATH } from '../domain/appPaths.js';
import compressScripts from './compressScripts.js';
import { resolveFromRoot } from './paths.js';
import runExpo from './runExpo.js';
import writeServiceWorker from './writeServiceWorker.js';
import writeWebFonts from './writeWebFonts.js';

/** Exports an Expo project as the page function serves it: `public/` and `manifest.json`. */
export default async function exportWebBuild({ projectDirectory, buildDirectory }) {
    // Expo only exports to a directory inside the project.
    const exportName = path.join('.expo', `web-${process.pid}`);
    await runExpo(['export', '--platform', 'web', '--output-dir', exportName], {
        cwd: projectDirectory,
    });

    const publicDirectory = path.join(buildDirectory, 'public');
    await rm(buildDirectory, { recursive: true, force: true });
    await mkdir(buildDirectory, { recursive: true });
    await rename(path.join(projectDirectory, exportName), publicDirectory);

    const exportedHtmlPath = path.join(publicDirectory, 'index.html');
    const exportedHtml = await readFile(exportedHtmlPath, 'utf8');
    await rm(exportedHtmlPath);
    const manifest = {
        scriptUrls: Array.from(exportedHtml.matchAll(/<script src="([^"]+)"/g), ([, url]) => url),
        fontCss: await writeWebFonts(publicDirectory),
    };
    await writeFile(path.join(buildDirectory, 'manifest.json'), JSON.stringify(manifest));
    for (const imagePath of [FAVICON_PATH, LINK_IMAGE_PATH]) {
        await copyFile(resolveFromRoot('assets', imagePath), path.join(publicDirectory, imagePath));
    }
    await writeServiceWorker(publicDirectory, randomUUID());
    await compressScripts(publicDirectory);
}
