import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import authPersistence from './auth/authPersistence';

let client;

/**
 * Creates the Firebase clients from an entry's settings. Only `config` is required; `functionsUrl`,
 * `firestoreSettings` and `configureAuth` direct a client to a non-default address.
 */
export function initializeBackend({ config, functionsUrl, firestoreSettings = {}, configureAuth }) {
    const app = initializeApp(config);
    const auth = initializeAuth(app, { persistence: authPersistence });
    configureAuth?.(auth);
    client = { app, auth, functions: getFunctions(app, functionsUrl), firestoreSettings };
}

export const getClient = () => client;
