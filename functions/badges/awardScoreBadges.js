import judgeScoreBadges, { isScoreJudged } from '../../domain/badges/judgeScoreBadges.js';
import { database, getDuelRef, getProfileRef, readSnapshot } from '../database.js';
import retryOnConflict from '../firestore/retryOnConflict.js';
import writeBadgeAwards from './writeBadgeAwards.js';

/** Judges one submission. The close judges any that it precedes, and then clears `active`. */
export default function awardScoreBadges({ duel, score, now }) {
    const participantRef = getDuelRef(duel.id).collection('participants').doc(score.profileId);

    return retryOnConflict(async () => {
        const snapshot = await participantRef.get();
        const participant = readSnapshot(snapshot);
        if (!participant?.active || isScoreJudged(participant, score)) return;
        const profile = readSnapshot(await getProfileRef(score.profileId).get());
        if (profile === null || profile.deleting) return;

        const { badges, lastJudgedAt } = judgeScoreBadges({
            workout: duel.workout,
            participant,
            score,
            utcOffsetMin: profile.utcOffsetMin,
        });
        const batch = database.batch();
        batch.update(
            participantRef,
            { badges, lastJudgedAt: new Date(lastJudgedAt) },
            { lastUpdateTime: snapshot.updateTime },
        );
        writeBadgeAwards(batch, { duelId: duel.id, participant, badges, now });
        await batch.commit();
    });
}
