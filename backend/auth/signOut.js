import { signOut as signOutOfFirebase } from 'firebase/auth';
import { getClient } from '../firebaseApp';

export default function signOut() {
    return signOutOfFirebase(getClient().auth);
}
