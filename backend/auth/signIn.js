import { signInWithEmailAndPassword } from 'firebase/auth';
import { normalizeEmail } from '../../domain/profiles/credentials';
import { getClient } from '../firebaseApp';

export default async function signIn({ email, password }) {
    await signInWithEmailAndPassword(getClient().auth, normalizeEmail(email), password);
}
