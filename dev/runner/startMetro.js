import runExpo from '../../scripts/runExpo.js';
import { appUrl, ports } from './environment.js';
import { superviseProcess } from './lifecycle.js';
import waitForLine from './waitForLine.js';

// Metro bundles on the first request, which would otherwise be the developer's.
async function warmWebBundle() {
    const html = await (await fetch(appUrl, { headers: { Accept: 'text/html' } })).text();
    const [, bundlePath] = html.match(/<script src="([^"]+)"/);
    await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
}

export default async function startMetro({ isLan, publicHost }) {
    const subprocess = runExpo(
        ['start', 'dev', '--port', String(ports.app), isLan ? '--lan' : '--localhost'],
        {
            buffer: false,
            reject: false,
            env: {
                REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
                // One bundle, so that every screen opens at once and offline.
                EXPO_NO_METRO_LAZY: '1',
                // Metro listens on "localhost", which must resolve to the emulators' IPv4 address.
                NODE_OPTIONS: '--dns-result-order=ipv4first',
            },
        },
    );
    superviseProcess(subprocess, 'The Expo development server exited.');
    await waitForLine(subprocess.stdout, 'Waiting on');
    await warmWebBundle();
    subprocess.stdout.pipe(process.stdout);
    if (isLan) console.log(`In Expo Go for SDK 57, open exp://${publicHost}:${ports.app}`);
}
