import buildStandings from '../../domain/closing/buildStandings.js';
import isDuelFinal from '../../domain/closing/isDuelFinal.js';
import evaluateFinalBadges, { requiresProfile } from '../../domain/closing/evaluateFinalBadges.js';
import shouldCloseEarly from '../../domain/duels/shouldCloseEarly.js';
import { database, getDuelRef, getProfileRef, readSnapshot } from '../database.js';
import NO_SESSION_FIELDS from '../../domain/live/noSessionFields.js';
import writeStanding from './writeStanding.js';

async function readCollection(transaction, collectionRef) {
    const { docs } = await transaction.get(collectionRef);
    return docs.map(readSnapshot);
}

// Reads only the profiles that badges depend on: usually the winner's and the host's.
async function attachProfiles(transaction, duel, standings) {
    const profileRefs = standings
        .filter((standing) => requiresProfile(duel, standing))
        .map(({ participant }) => getProfileRef(participant.profileId));
    if (profileRefs.length === 0) return standings;

    const snapshots = await transaction.getAll(...profileRefs);
    const profileById = new Map(snapshots.map((snapshot) => [snapshot.id, readSnapshot(snapshot)]));
    return standings.map((standing) => {
        const profile = profileById.get(standing.participant.profileId);
        return { ...standing, profile, isProfileMissing: profile === null };
    });
}

/**
 * Closes the duel if its deadline has passed or its board is complete. One transaction writes the
 * status and every result, so a close happens exactly once and no reader sees part of it.
 */
export default function closeDuel(shareCode, now) {
    const duelRef = getDuelRef(shareCode);

    return database.runTransaction(async (transaction) => {
        const duel = readSnapshot(await transaction.get(duelRef));
        if (isDuelFinal(duel)) return;

        const [participants, scores] = await Promise.all([
            readCollection(transaction, duelRef.collection('participants')),
            readCollection(transaction, duelRef.collection('scores')),
        ]);
        const isComplete = shouldCloseEarly({
            participantCount: participants.length,
            scoreCount: scores.length,
            expectedAthletes: duel.expectedAthletes,
        });
        if (now < duel.deadline && !isComplete) return;

        const standings = await attachProfiles(
            transaction,
            duel,
            buildStandings(duel.workout, participants, scores),
        );
        for (const standing of evaluateFinalBadges(duel, standings)) {
            writeStanding(transaction, { duel, standing, now });
        }
        const winner = standings.find(({ outcome }) => outcome === 'win');
        transaction.update(duelRef, {
            status: 'closed',
            winnerId: winner?.participant.profileId ?? null,
            closedAt: new Date(now),
            remindAt: null,
            ...NO_SESSION_FIELDS,
        });
    });
}
