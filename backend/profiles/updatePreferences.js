import { updateDoc } from 'firebase/firestore';
import { getProfileRef } from '../firestore/database';

export default function updatePreferences(profileId, preferences) {
    return updateDoc(getProfileRef(profileId), preferences);
}
