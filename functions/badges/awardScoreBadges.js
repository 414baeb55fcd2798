import evaluateScoreBadges, { isScoreEvaluated } from '../../domain/badges/evaluateScoreBadges.js';
import { database, getDuelRef, getProfileRef, readSnapshot } from '../database.js';
import retryOnConflict from '../firestore/retryOnConflict.js';
import writeBadgeAwards from './writeBadgeAwards.js';

async function commitBadges(participantSnapshot, { duel, score, now }) {
    const profile = readSnapshot(await getProfileRef(score.profileId).get());
    if (profile === null || profile.deleting) return;

    const participant = readSnapshot(participantSnapshot);
    const { badges, lastEvaluatedAt } = evaluateScoreBadges({
        workout: duel.workout,
        participant,
        score,
        utcOffsetMin: profile.utcOffsetMin,
    });
    const batch = database.batch();
    batch.update(
        participantSnapshot.ref,
        { badges, lastEvaluatedAt: new Date(lastEvaluatedAt) },
        { lastUpdateTime: participantSnapshot.updateTime },
    );
    writeBadgeAwards(batch, { duelId: duel.id, participant, badges, now });
    await batch.commit();
}

/**
 * Evaluates the submission `score`, and resolves to whether its participant is still active.
 * An inactive one needs no evaluating, because the close evaluates every score that it precedes.
 */
export default function awardScoreBadges({ duel, score, now }) {
    const participantRef = getDuelRef(duel.id).collection('participants').doc(score.profileId);

    return retryOnConflict(async () => {
        const snapshot = await participantRef.get();
        const participant = readSnapshot(snapshot);
        if (!participant?.active) return { isActive: false };

        if (!isScoreEvaluated(participant, score)) {
            await commitBadges(snapshot, { duel, score, now });
        }
        return { isActive: true };
    });
}
