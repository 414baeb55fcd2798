import { appUrl, ports } from './environment.js';
import { buildDuelLink } from '../../domain/duels/shareCode.js';
import loadSampleData from '../sampleData/loadSampleData.js';
import checkPrerequisites from './checkPrerequisites.js';
import getHosts from './getHosts.js';
import { runWithCleanup } from './lifecycle.js';
import startBackend from './startBackend.js';
import startSweepInterval from './startSweepInterval.js';

/** Runs the emulators with sample data beside `startAppServer(hosts)`, until interrupted. */
export default function runWithSampleData(startAppServer) {
    runWithCleanup(async () => {
        const hosts = getHosts();
        await checkPrerequisites(hosts.host);
        console.log('Starting the emulators and building the app…');
        const [shareCode] = await Promise.all([
            startBackend(hosts).then(loadSampleData),
            startAppServer(hosts),
        ]);
        startSweepInterval();
        // The first request starts the page function's process.
        await (await fetch(buildDuelLink(appUrl, shareCode))).text();

        const origin = `http://${hosts.publicHost}:${ports.app}`;
        console.log(`Chalkoff is ready at ${origin}`);
        console.log(`Sample duel: ${buildDuelLink(origin, shareCode)}`);
    });
}
