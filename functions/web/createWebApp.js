import compression from 'compression';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import createAppLinksRouter from './createAppLinksRouter.js';
import createPageRouter from './createPageRouter.js';
import { BOOT_SCRIPT_HASH } from './bootScript.js';

const CONTENT_HASH_PATTERN = /[\da-f]{32}/;

function createSecurityHeaders(backendOrigins) {
    const directives = {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", BOOT_SCRIPT_HASH],
        // React Native for Web writes inline styles.
        styleSrc: ["'self'", "'unsafe-inline'"],
        connectSrc: ["'self'", ...backendOrigins],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
    };
    return helmet({
        contentSecurityPolicy: { useDefaults: false, directives },
        referrerPolicy: { policy: 'no-referrer' },
        crossOriginResourcePolicy: false,
        // With these, Chromium can start a second renderer process once the response has arrived.
        crossOriginOpenerPolicy: false,
        originAgentCluster: false,
    });
}

function setCacheHeader(response, filePath) {
    const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
    response.setHeader(
        'Cache-Control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
}

export default function createWebApp({ buildDirectory, backendOrigins, ...appLinkSettings }) {
    const manifest = JSON.parse(readFileSync(path.join(buildDirectory, 'manifest.json')));
    const serveBuildFiles = expressStaticGzip(path.join(buildDirectory, 'public'), {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: { setHeaders: setCacheHeader, redirect: false },
    });

    return express()
        .set('trust proxy', true)
        .set('etag', false)
        .use(createSecurityHeaders(backendOrigins))
        .use('/.well-known', createAppLinksRouter(appLinkSettings))
        .use(serveBuildFiles)
        .use(compression(), createPageRouter(manifest));
}
