import { httpsCallable } from 'firebase/functions';
import { getClient } from './firebaseApp';

const DEFAULT_TIMEOUT_MS = 20000;
const DELETION_TIMEOUT_MS = 70000;

function defineCallable(name, timeout = DEFAULT_TIMEOUT_MS) {
    return async (request) => {
        const response = await httpsCallable(getClient().functions, name, { timeout })(request);
        return response.data;
    };
}

// docs/data.md lists each request and response.
export const createProfile = defineCallable('createProfile');
export const createDuel = defineCallable('createDuel');
export const generateWorkout = defineCallable('generateWorkout');
export const deleteAccount = defineCallable('deleteAccount', DELETION_TIMEOUT_MS);
