import isDuelFinal from '../../domain/closing/isDuelFinal.js';
import { MAX_PARTICIPANT_COUNT } from '../../domain/limits.js';
import { getDuelRef, readSnapshot } from '../database.js';
import countDocuments from '../firestore/countDocuments.js';
import retryOnConflict from '../firestore/retryOnConflict.js';

/** Rules cannot count participants, so they refuse joins by this flag. */
export default function updateIsFull(shareCode) {
    const duelRef = getDuelRef(shareCode);
    return retryOnConflict(async () => {
        const snapshot = await duelRef.get();
        const duel = readSnapshot(snapshot);
        if (isDuelFinal(duel)) return;

        const participantCount = await countDocuments(duelRef.collection('participants'));
        const isFull = participantCount >= MAX_PARTICIPANT_COUNT;
        if (isFull === duel.isFull) return;
        await duelRef.update({ isFull }, { lastUpdateTime: snapshot.updateTime });
    });
}
