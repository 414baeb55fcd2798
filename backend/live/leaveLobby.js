import { writeBatch } from 'firebase/firestore';
import { database, getDuelRef } from '../firestore/database';

export default function leaveLobby({ shareCode, profileId }) {
    return writeBatch(database)
        .delete(getDuelRef(shareCode, 'presence', profileId))
        .delete(getDuelRef(shareCode, 'heartbeats', profileId))
        .commit();
}
