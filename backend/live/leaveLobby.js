import { deleteDoc } from 'firebase/firestore';
import { getDuelRef } from '../firestore/database';

export default function leaveLobby({ shareCode, profileId }) {
    return deleteDoc(getDuelRef(shareCode, 'presence', profileId));
}
