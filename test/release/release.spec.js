import { createTestDuel } from '../support/emulatorData.js';
import { execa } from 'execa';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { resolveFromRoot } from '../../scripts/paths.js';
import { expect, test } from '../e2e/support/test.js';
import findDevMarkers from '../support/findDevMarkers.js';

// Stands in for the Cloud Functions runtime, which also mounts a function on Express.
const HOST_SCRIPT = `
    import express from 'express';
    import { web } from './lib/index.js';
    const server = express().use(web).listen(0, '127.0.0.1', () => process.send(server.address().port));`;

for (const directory of ['dist/web', 'dist/ios', 'dist/android', 'functions/lib']) {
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
