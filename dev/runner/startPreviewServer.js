import { createProxyServer } from 'httpxy';
import { once } from 'node:events';
import http from 'node:http';
import exportWebBuild from '../../scripts/exportWebBuild.js';
import { resolveFromRoot } from '../../scripts/paths.js';
import { functionsUrl, ports } from './environment.js';
import { webBuildDirectory } from './startEmulators.js';

/** Builds the dev entry for the web, and gives the emulated page function a root address. */
export default async function startPreviewServer({ host }) {
    await exportWebBuild({
        projectDirectory: resolveFromRoot('dev'),
        buildDirectory: webBuildDirectory,
    });

    // The emulator starts a new process for each concurrent request, which takes seconds.
    const agent = new http.Agent({ keepAlive: true, maxSockets: 1 });
    const proxy = createProxyServer({ target: `${functionsUrl}/web`, agent });
    const server = http.createServer((request, response) => {
        proxy.web(request, response).catch(() => response.destroy());
    });
    await once(server.listen(ports.app, host), 'listening');
}
