import { execa } from 'execa';
import { createWriteStream } from 'node:fs';
import { copyFile, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import bundleFunctions from '../../scripts/bundleFunctions.js';
import { resolveFromRoot, ROOT_DIRECTORY } from '../../scripts/paths.js';
import { PROJECT_ID } from '../projectSettings.js';
import { inboxUrl, LOOPBACK_HOST, ports } from './environment.js';
import findFirebaseCli from './findFirebaseCli.js';
import { registerCleanup, superviseProcess } from './lifecycle.js';
import waitForLine from './waitForLine.js';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

export const runDirectory = resolveFromRoot('.cache', `run-${ports.app}`);
export const webBuildDirectory = path.join(runDirectory, 'web');
const functionsDirectory = path.join(runDirectory, 'functions');

/** Packages the dev server entry with the production manifest and dependencies. */
async function buildFunctionsPackage() {
    const resolveInPackage = (name) => path.join(functionsDirectory, name);
    await rm(functionsDirectory, { recursive: true, force: true });
    await bundleFunctions(resolveFromRoot('dev/server/index.js'), resolveInPackage('lib'));
    await copyFile(resolveFromRoot('functions/package.json'), resolveInPackage('package.json'));
    await symlink(
        resolveFromRoot('functions/node_modules'),
        resolveInPackage('node_modules'),
        'junction',
    );
}

// The CLI only loads rules from below its config file, so the copy with ports goes in the root.
async function writeEmulatorConfig(host) {
    const config = JSON.parse(await readFile(resolveFromRoot('test/firebase.json')));
    for (const name of EMULATOR_NAMES) config.emulators[name] = { host, port: ports[name] };
    config.emulators.firestore.websocketPort = ports.firestoreWebsocket;
    config.functions.source = path.relative(ROOT_DIRECTORY, functionsDirectory);

    const configPath = resolveFromRoot(`.emulators-${ports.app}.json`);
    await writeFile(configPath, JSON.stringify(config));
    registerCleanup(() => rm(configPath, { force: true }));
    return configPath;
}

/** Starts the Auth, Firestore and Functions emulators on `host`, and resolves when they are ready. */
export default async function startEmulators({ host, publicHost }) {
    const [cli, configPath] = await Promise.all([
        findFirebaseCli(),
        writeEmulatorConfig(host),
        buildFunctionsPackage(),
    ]);

    const subprocess = execa(
        cli,
        [
            'emulators:start',
            '--only=auth,firestore,functions',
            `--project=${PROJECT_ID}`,
            `--config=${configPath}`,
        ],
        {
            cwd: runDirectory,
            all: true,
            buffer: false,
            reject: false,
            // A second SIGINT, from the terminal, would make the CLI exit without stopping Java.
            detached: true,
            env: {
                FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
                FUNCTIONS_DISCOVERY_TIMEOUT: '120',
                CHALKOFF_INBOX_URL: inboxUrl,
                CHALKOFF_BACKEND_ORIGINS: [...new Set([publicHost, LOOPBACK_HOST, 'localhost'])]
                    .map((name) => `http://${name}:*`)
                    .join(' '),
                CHALKOFF_WEB_DIRECTORY: webBuildDirectory,
            },
        },
    );
    const logPath = path.join(runDirectory, 'emulators.log');
    subprocess.all.pipe(createWriteStream(logPath));
    superviseProcess(subprocess, `The Firebase emulators exited. See ${logPath}.`);
    await waitForLine(subprocess.all, 'All emulators ready');
}
