import { DEFAULT_BASE_PORT, getFunctionsUrl, getPorts, PROJECT_ID } from '../projectSettings.js';

export const LOOPBACK_HOST = '127.0.0.1';
export const ports = getPorts(Number(process.env.CHALKOFF_PORT || DEFAULT_BASE_PORT));

if (!Number.isInteger(ports.app)) {
    console.error(`CHALKOFF_PORT must be a port number, not "${process.env.CHALKOFF_PORT}".`);
    process.exit(1);
}

export const appUrl = `http://${LOOPBACK_HOST}:${ports.app}`;
export const authUrl = `http://${LOOPBACK_HOST}:${ports.auth}`;
export const inboxUrl = `http://${LOOPBACK_HOST}:${ports.inbox}`;
export const functionsUrl = getFunctionsUrl(LOOPBACK_HOST, ports);

// Import this module before the Admin SDK: these variables direct it to the emulators.
Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
});
