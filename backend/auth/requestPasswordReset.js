import { sendPasswordResetEmail } from 'firebase/auth';
import { normalizeEmail } from '../../domain/profiles/credentials';
import { getClient } from '../firebaseApp';

export default async function requestPasswordReset(email) {
    try {
        await sendPasswordResetEmail(getClient().auth, normalizeEmail(email));
    } catch (error) {
        // The screen must not reveal which emails have an account.
        if (error.code !== 'auth/user-not-found') throw error;
    }
}
