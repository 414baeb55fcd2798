import { createTestDuel } from '../support/emulatorData.js';
import { execa } from 'execa';
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ID } from '../../dev/projectSettings.js';
import { webBuildDirectory } from '../../dev/runner/startEmulators.js';
import { getSampleCredentials } from '../../dev/sampleData/sampleAthletes.js';
import { resolveFromRoot } from '../../scripts/paths.js';
import { expect, test } from '../e2e/support/test.js';

const DEV_MARKERS = [PROJECT_ID, getSampleCredentials('Mika').password, 'Test logins', '/inboxes/'];

// Stands in for the Cloud Functions runtime, which also mounts a function on Express.
const HOST_SCRIPT = `
    import express from 'express';
    import { web } from './lib/index.js';
    const server = express().use(web).listen(0, '127.0.0.1', () => process.send(server.address().port));`;

async function readBundles(directory) {
    const names = (await readdir(directory, { recursive: true })).filter((name) =>
        /\.(js|hbc)$/.test(name),
    );
    expect(names).not.toEqual([]);
    return Buffer.concat(
        await Promise.all(names.map((name) => readFile(path.join(directory, name)))),
    );
}

async function findDevMarkers(directory) {
    const bundles = await readBundles(directory);
    return DEV_MARKERS.filter((marker) => bundles.includes(marker));
}

test('the dev build holds every dev marker', async () => {
    expect(await findDevMarkers(webBuildDirectory)).toEqual(DEV_MARKERS);
});

for (const directory of [
    'dist/web',
    'dist/_expo/static/js/ios',
    'dist/_expo/static/js/android',
    'functions/lib',
]) {
    test(`${directory} holds nothing from dev/`, async () => {
        expect(await findDevMarkers(resolveFromRoot(directory))).toEqual([]);
    });
}

test('functions/, copied elsewhere and installed by itself, serves a duel page', async ({
    request,
}) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'chalkoff-functions-'));
    await cp(resolveFromRoot('functions'), directory, {
        recursive: true,
        filter: (source) => path.basename(source) !== 'node_modules',
    });
    await execa('npm', ['install', '--prefer-offline', '--ignore-scripts', '--prefix', directory], {
        cwd: directory,
    });

    const host = execa('node', ['--input-type=module', '--eval', HOST_SCRIPT], {
        cwd: directory,
        ipc: true,
        reject: false,
        stderr: 'inherit',
    });
    try {
        const [port, duel] = await Promise.all([host.getOneMessage(), createTestDuel()]);
        const response = await request.get(`http://127.0.0.1:${port}${duel.path}`);
        expect(await response.text()).toContain('Kettlebell swings');
    } finally {
        host.kill();
        await rm(directory, { recursive: true });
    }
});
