import startInboxServer from '../notifier/startInboxServer.js';
import { appUrl, LOOPBACK_HOST, ports } from './environment.js';
import startEmulators from './startEmulators.js';

export default async function startBackend({ host = LOOPBACK_HOST, linkOrigin = appUrl } = {}) {
    await startInboxServer({ host, port: ports.inbox });
    await startEmulators({ host, linkOrigin });
}
