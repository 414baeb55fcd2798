import checkPrerequisites from './checkPrerequisites.js';
import getHosts from './getHosts.js';
import { runWithCleanup } from './lifecycle.js';
import startBackend from './startBackend.js';

runWithCleanup(async () => {
    const hosts = getHosts();
    await checkPrerequisites(hosts.host);
    await startBackend(hosts);
    console.log('The emulators are ready, with no data. Ctrl-C stops them.');
});
