import { HttpsError } from 'firebase-functions/https';

/** Creates the error of a refused call. The app shows `details.userMessage` as it is. */
export default function createUserError(code, userMessage, details = {}) {
    return new HttpsError(code, userMessage, { userMessage, ...details });
}
