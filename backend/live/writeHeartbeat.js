import { serverTimestamp, setDoc } from 'firebase/firestore';
import { getDuelRef } from '../firestore/database';

export default function writeHeartbeat({ shareCode, sessionId, profileId }, disconnectedIds) {
    return setDoc(getDuelRef(shareCode, 'heartbeats', profileId), {
        profileId,
        sessionId,
        heartbeatAt: serverTimestamp(),
        disconnectedIds,
    });
}
