import { inboxUrl } from './environment.js';
import runSweep from '../../functions/sweep/runSweep.js';
import createLocalNotifier from '../notifier/createLocalNotifier.js';
import { registerCleanup } from './lifecycle.js';

const SWEEP_INTERVAL_MS = 5000;

/** The emulator never fires scheduled functions, so the runner calls the sweep itself. */
export default function startSweepInterval() {
    const notifier = createLocalNotifier(inboxUrl);
    const interval = setInterval(() => runSweep({ now: Date.now(), notifier }), SWEEP_INTERVAL_MS);
    registerCleanup(() => clearInterval(interval));
}
