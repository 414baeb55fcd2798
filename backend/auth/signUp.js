import { createUserWithEmailAndPassword } from 'firebase/auth';
import { normalizeEmail } from '../../domain/profiles/credentials';
import { getClient } from '../firebaseApp';

export default async function signUp({ email, password }) {
    await createUserWithEmailAndPassword(getClient().auth, normalizeEmail(email), password);
}
