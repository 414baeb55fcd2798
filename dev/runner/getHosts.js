import { networkInterfaces } from 'node:os';
import { SetupError } from './checkPrerequisites.js';
import { LOOPBACK_HOST } from './environment.js';

/** Returns the `host` to listen on and the `publicHost` for links: loopback unless `--lan` is given. */
export default function getHosts() {
    if (!process.argv.includes('--lan')) {
        return { isLan: false, host: LOOPBACK_HOST, publicHost: LOOPBACK_HOST };
    }

    const lanInterface = Object.values(networkInterfaces())
        .flat()
        .find(({ family, internal }) => family === 'IPv4' && !internal);
    if (!lanInterface) {
        throw new SetupError('--lan needs a network interface with an IPv4 address.');
    }
    return { isLan: true, host: '0.0.0.0', publicHost: lanInterface.address };
}
