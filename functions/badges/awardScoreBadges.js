import judgeScoreBadges, { isScoreJudged } from '../../domain/badges/judgeScoreBadges.js';
import { database, getDuelRef, getProfileRef, readSnapshot } from '../database.js';
import retryOnConflict from '../firestore/retryOnConflict.js';
import writeBadgeAwards from './writeBadgeAwards.js';

async function commitBadges(participantSnapshot, { duel, score, now }) {
    const profile = readSnapshot(await getProfileRef(score.profileId).get());
    if (profile === null || profile.deleting) return;

    const participant = readSnapshot(participantSnapshot);
    const { badges, lastJudgedAt } = judgeScoreBadges({
        workout: duel.workout,
        participant,
        score,
        utcOffsetMin: profile.utcOffsetMin,
    });
    const batch = database.batch();
    batch.update(
        participantSnapshot.ref,
        { badges, lastJudgedAt: new Date(lastJudgedAt) },
        { lastUpdateTime: participantSnapshot.updateTime },
    );
    writeBadgeAwards(batch, { duelId: duel.id, participant, badges, now });
    await batch.commit();
}

/**
 * Judges the submission `score`, and resolves to whether its participant is still active.
 * An inactive one needs no judging, because the close judges every score that it precedes.
 */
export default function awardScoreBadges({ duel, score, now }) {
    const participantRef = getDuelRef(duel.id).collection('participants').doc(score.profileId);

    return retryOnConflict(async () => {
        const snapshot = await participantRef.get();
        const participant = readSnapshot(snapshot);
        if (!participant?.active) return { isActive: false };

        if (!isScoreJudged(participant, score)) await commitBadges(snapshot, { duel, score, now });
        return { isActive: true };
    });
}
