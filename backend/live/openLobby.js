import { serverTimestamp } from 'firebase/firestore';
import { nanoid } from 'nanoid/non-secure';
import updateDuel from '../duels/updateDuel';

/** Returns the id of the new session. */
export default async function openLobby(shareCode) {
    const liveSessionId = nanoid();
    await updateDuel(
        shareCode,
        { status: 'live', liveSessionId, liveOpenedAt: serverTimestamp(), liveStartAt: null },
        'A lobby can’t open while a session is running or after the duel has ended.',
    );
    return liveSessionId;
}
