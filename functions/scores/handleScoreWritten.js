import isDuelFinal from '../../domain/closing/isDuelFinal.js';
import awardScoreBadges from '../badges/awardScoreBadges.js';
import closeDuel from '../closing/closeDuel.js';
import readBoardProgress from '../closing/readBoardProgress.js';
import { readSnapshot } from '../database.js';
import readDuel from '../duels/readDuel.js';
import claimIdempotencyKey from '../firestore/claimIdempotencyKey.js';
import { notifyScored } from '../notifications/duelNotifications.js';

// After a burst of scores, many handlers count a complete board. The key admits one of them to
// the transaction, which reads the whole board. If that one crashes, the sweep closes the duel.
async function closeDuelOnce(duel, now) {
    const { isComplete, scoreCount } = await readBoardProgress(duel);
    if (isComplete && (await claimIdempotencyKey(`close-${duel.id}-${scoreCount}`, now))) {
        await closeDuel(duel.id, now);
    }
}

export default async function handleScoreWritten({ shareCode, data, notifier, now }) {
    const score = readSnapshot(data.after);
    if (score === null) return;
    const duel = await readDuel(shareCode);
    if (duel === null) return;

    const isFirstSubmission = !data.before.exists;
    if (!isDuelFinal(duel)) {
        const { isActive } = await awardScoreBadges({ duel, score, now });
        if (isActive && isFirstSubmission) await closeDuelOnce(duel, now);
    }
    if (isFirstSubmission) await notifyScored({ duel, score, notifier, now });
}
