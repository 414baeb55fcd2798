import startInboxServer from '../notifier/startInboxServer.js';
import { ports } from './environment.js';
import startEmulators from './startEmulators.js';

/** `hosts` is the return value of getHosts. */
export default async function startBackend(hosts) {
    await startInboxServer({ host: hosts.host, port: ports.inbox });
    await startEmulators(hosts);
}
