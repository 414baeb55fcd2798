import { Timestamp } from 'firebase/firestore';
import updateDuel from '../duels/updateDuel';

export default function startLiveSession(shareCode, liveStartAt) {
    return updateDuel(
        shareCode,
        { liveStartAt: Timestamp.fromMillis(liveStartAt) },
        'The start didn’t go through. The lobby may have closed, or the deadline is too near.',
    );
}
