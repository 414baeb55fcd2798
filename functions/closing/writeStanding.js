import { FieldValue } from 'firebase-admin/firestore';
import { pickResult } from '../../domain/scores/scoreResult.js';
import writeBadgeAwards from '../badges/writeBadgeAwards.js';
import { getDuelRef, getProfileRef } from '../database.js';

/** Adds one athlete's final rank, badges, History row and totals to the closing `transaction`. */
export default function writeStanding(transaction, { duel, standing, now }) {
    const { participant, score, rank, outcome, scoreCount, badges } = standing;
    const profileRef = getProfileRef(participant.profileId);

    transaction.update(getDuelRef(duel.id).collection('participants').doc(participant.profileId), {
        active: false,
        badges,
        finalRank: rank,
    });
    if (standing.isProfileMissing) return;

    writeBadgeAwards(transaction, { duelId: duel.id, participant, badges, now });
    transaction.set(profileRef.collection('results').doc(duel.id), {
        duelId: duel.id,
        workout: duel.workout,
        closedAt: new Date(now),
        outcome,
        rank,
        scoreCount,
        result: score && pickResult(score),
    });
    if (score) {
        transaction.update(profileRef, {
            played: FieldValue.increment(1),
            wins: FieldValue.increment(outcome === 'win' ? 1 : 0),
        });
    }
}
