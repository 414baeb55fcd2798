import isSessionComplete from '../../domain/closing/isSessionComplete.js';
import { getEffectiveStatus } from '../../domain/duels/duelStatus.js';
import { hasHostTimedOut } from '../../domain/live/hostTimeout.js';
import { getDuelRef, readSnapshot } from '../database.js';
import retryOnConflict from '../firestore/retryOnConflict.js';
import NO_SESSION_FIELDS from '../../domain/live/noSessionFields.js';

async function isSessionOver(duel, now) {
    if (getEffectiveStatus(duel, now) === 'open') return true;

    const duelRef = getDuelRef(duel.id);
    const heartbeatRef = duelRef.collection('heartbeats').doc(duel.hostId);
    const hostHeartbeat = readSnapshot(await heartbeatRef.get());
    if (duel.liveStartAt === null) return hasHostTimedOut(duel, hostHeartbeat, now);

    const { docs } = await duelRef
        .collection('presence')
        .where('sessionId', '==', duel.liveSessionId)
        .get();
    return isSessionComplete(duel, docs.map(readSnapshot), hostHeartbeat);
}

/** Returns a live duel to open if its time has run out, everyone is done or its host is gone. */
export default function endSessionIfOver(shareCode, now) {
    return retryOnConflict(async () => {
        const snapshot = await getDuelRef(shareCode).get();
        const duel = readSnapshot(snapshot);
        if (duel?.status !== 'live' || !(await isSessionOver(duel, now))) return;

        // The precondition protects a start, a new session or a close since `snapshot`.
        await snapshot.ref.update(
            { status: 'open', ...NO_SESSION_FIELDS },
            { lastUpdateTime: snapshot.updateTime },
        );
    });
}
