import { execa } from 'execa';
import checkPrerequisites, { SetupError } from '../dev/runner/checkPrerequisites.js';
import getHosts from '../dev/runner/getHosts.js';
import { runWithCleanup, shutDown } from '../dev/runner/lifecycle.js';
import startBackend from '../dev/runner/startBackend.js';
import startPreviewServer from '../dev/runner/startPreviewServer.js';

const buildJestCommand = (...args) => ['jest', '--selectProjects', ...args];

const SUITES = {
    lint: { command: ['npm', 'run', 'lint'] },
    domain: { command: buildJestCommand('domain') },
    screens: { command: buildJestCommand('ios', 'android') },
    rules: { command: buildJestCommand('rules', '--runInBand'), needsServers: true },
    functions: { command: buildJestCommand('functions', '--runInBand'), needsServers: true },
    e2e: { command: ['playwright', 'test', '--project=e2e'], needsServers: true },
    gallery: { command: ['playwright', 'test', '--project=gallery'], needsServers: true },
    // Checks the output of `npm run build`, so it runs only when named.
    release: {
        command: ['playwright', 'test', '--project=release'],
        needsServers: true,
        isOptIn: true,
    },
};

function selectSuiteNames() {
    const requestedNames = process.argv.slice(2);
    const unknownName = requestedNames.find((name) => !(name in SUITES));
    if (unknownName) {
        throw new SetupError(
            `Unknown suite "${unknownName}". Choose from ${Object.keys(SUITES).join(', ')}.`,
        );
    }
    return requestedNames.length > 0
        ? requestedNames
        : Object.keys(SUITES).filter((name) => !SUITES[name].isOptIn);
}

async function startServers() {
    const hosts = getHosts();
    await checkPrerequisites(hosts.host);
    await Promise.all([startBackend(hosts), startPreviewServer(hosts)]);
}

runWithCleanup(async () => {
    let serversPromise;
    for (const name of selectSuiteNames()) {
        const { command, needsServers } = SUITES[name];
        console.log(`\n== ${name}`);
        if (needsServers) await (serversPromise ??= startServers());
        await execa(command[0], command.slice(1), { preferLocal: true, stdio: 'inherit' });
    }
    await shutDown(0);
});
