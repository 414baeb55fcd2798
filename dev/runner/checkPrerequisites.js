import { execa } from 'execa';
import { once } from 'node:events';
import net from 'node:net';
import { ports } from './environment.js';

/** A setup problem that is reported as one line, without a stack trace. */
export class SetupError extends Error {}

async function checkJava() {
    const { failed } = await execa('java', ['-version'], { reject: false });
    if (failed) {
        throw new SetupError(
            'Java was not found. The Firestore emulator needs Java 17 or later on PATH.',
        );
    }
}

async function checkPort(host, port) {
    const server = net.createServer();
    try {
        await once(server.listen(port, host), 'listening');
    } catch {
        const portCount = Object.keys(ports).length;
        throw new SetupError(
            `Port ${port} is not available. Set CHALKOFF_PORT to the first of ${portCount} free ports.`,
        );
    }
    await once(server.close(), 'close');
}

export default async function checkPrerequisites(host) {
    await checkJava();
    for (const port of Object.values(ports)) await checkPort(host, port);
}
