import checkPrerequisites from './checkPrerequisites.js';
import { LOOPBACK_HOST } from './environment.js';
import { runWithCleanup } from './lifecycle.js';
import startBackend from './startBackend.js';

runWithCleanup(async () => {
    await checkPrerequisites(LOOPBACK_HOST);
    await startBackend();
    console.log('The emulators are ready, with no data. Ctrl-C stops them.');
});
