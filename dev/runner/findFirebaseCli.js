import { execa } from 'execa';
import { readFile } from 'node:fs/promises';
import which from 'which';
import { resolveFromRoot, ROOT_DIRECTORY } from '../../scripts/paths.js';

const getMajorVersion = (version) => Number.parseInt(version, 10);

/**
 * Prefers a global `firebase` of the pinned major version to the devDependency, because a machine
 * without internet access can only have the Firestore emulator through a prepared global install.
 */
export default async function findFirebaseCli() {
    const { devDependencies } = JSON.parse(await readFile(resolveFromRoot('package.json')));
    const candidates = (await which('firebase', { all: true, nothrow: true })) ?? [];
    const globalCli = candidates.find((candidate) => !candidate.startsWith(ROOT_DIRECTORY));
    if (globalCli) {
        const { stdout } = await execa(globalCli, ['--version'], { reject: false });
        if (getMajorVersion(stdout) === getMajorVersion(devDependencies['firebase-tools'])) {
            return globalCli;
        }
    }
    return resolveFromRoot('node_modules/.bin/firebase');
}
