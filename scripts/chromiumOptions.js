import which from 'which';

const executablePath =
    process.env.CHROMIUM_PATH ||
    ['chromium-headless-shell', 'chromium', 'chromium-browser']
        .map((name) => which.sync(name, { nothrow: true }))
        .find(Boolean);
if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');
}

/** Playwright launch options. Only loopback resolves, because Firestore probes google.com offline. */
export default {
    executablePath,
    args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        '--disable-background-networking',
        '--disable-quic',
        '--disable-gpu',
        '--font-render-hinting=none',
    ],
};
