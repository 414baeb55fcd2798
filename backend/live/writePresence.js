import { setDoc } from 'firebase/firestore';
import { getDuelRef } from '../firestore/database';

const INITIAL_PROGRESS = { ready: false, rounds: 0, finishSec: null, done: false };

export default function writePresence({ shareCode, sessionId, profileId }, progress) {
    return setDoc(getDuelRef(shareCode, 'presence', profileId), {
        profileId,
        sessionId,
        ...INITIAL_PROGRESS,
        ...progress,
    });
}
