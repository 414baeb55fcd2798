import { expect } from '@playwright/test';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ID } from '../../dev/projectSettings.js';
import { getSampleCredentials } from '../../dev/sampleData/sampleAthletes.js';

export const DEV_MARKERS = [
    PROJECT_ID,
    getSampleCredentials('Mika').password,
    'Test logins',
    '/inboxes/',
];

async function readBundles(directory) {
    const names = (await readdir(directory, { recursive: true })).filter((name) =>
        /\.(js|hbc)$/.test(name),
    );
    expect(names).not.toEqual([]);
    return Buffer.concat(
        await Promise.all(names.map((name) => readFile(path.join(directory, name)))),
    );
}

export default async function findDevMarkers(directory) {
    const bundles = await readBundles(directory);
    return DEV_MARKERS.filter((marker) => bundles.includes(marker));
}
