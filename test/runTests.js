import { execa } from 'execa';
import checkPrerequisites, { SetupError } from '../dev/runner/checkPrerequisites.js';
import getHosts from '../dev/runner/getHosts.js';
import { runWithCleanup, shutDown } from '../dev/runner/lifecycle.js';
import startBackend from '../dev/runner/startBackend.js';
import startPreviewServer from '../dev/runner/startPreviewServer.js';

// In a run this short, the JVM's optimizing compiler costs the Firestore emulator more than it saves.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

const buildJestCommand = (...args) => ['jest', '--selectProjects', ...args];

const SUITES = {
    lint: { command: ['npm', 'run', 'lint'] },
    domain: { command: buildJestCommand('domain') },
    screens: { command: buildJestCommand('ios', 'android') },
    rules: { command: buildJestCommand('rules'), needsEmulators: true },
    functions: { command: buildJestCommand('functions'), needsEmulators: true },
    e2e: {
        command: ['playwright', 'test', '--project=e2e'],
        needsEmulators: true,
        needsWebBuild: true,
    },
    gallery: {
        command: ['playwright', 'test', '--project=gallery'],
        needsEmulators: true,
        needsWebBuild: true,
    },
    // Checks the output of `npm run build`, so it runs only when named.
    release: {
        command: ['playwright', 'test', '--project=release'],
        needsEmulators: true,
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

async function runSuites(suiteNames, hosts, webBuildPromise) {
    let backendPromise;
    for (const name of suiteNames) {
        const { command, needsEmulators, needsWebBuild } = SUITES[name];
        console.log(`\n== ${name}`);
        if (needsEmulators) await (backendPromise ??= startBackend(hosts));
        if (needsWebBuild) await webBuildPromise;
        await execa(command[0], command.slice(1), { preferLocal: true, stdio: 'inherit' });
    }
}

runWithCleanup(async () => {
    const suiteNames = selectSuiteNames();
    const isNeeded = (requirement) => suiteNames.some((name) => SUITES[name][requirement]);
    const hosts = getHosts();
    if (isNeeded('needsEmulators')) await checkPrerequisites(hosts.host);

    // The export takes minutes with a cold cache, so it runs beside the suites before it.
    const webBuildPromise = isNeeded('needsWebBuild') && startPreviewServer(hosts);
    await Promise.all([webBuildPromise, runSuites(suiteNames, hosts, webBuildPromise)]);
    await shutDown(0);
});
