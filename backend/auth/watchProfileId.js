import { onAuthStateChanged } from 'firebase/auth';
import { getProfileId } from '../../domain/profiles/profileIds';
import { getClient } from '../firebaseApp';

/** Calls `onChange` with the signed-in account's profile id, or with null when signed out. */
export default function watchProfileId(onChange) {
    return onAuthStateChanged(getClient().auth, (user) => onChange(user && getProfileId(user.uid)));
}
