import { serverTimestamp } from 'firebase/firestore';
import createParticipant from '../../domain/duels/createParticipant';
import { MAX_PARTICIPANT_COUNT } from '../../domain/limits';
import commitOnline from '../firestore/commitOnline';
import { getDuelRef } from '../firestore/database';

const DENIED_MESSAGE = `This duel has ended or has reached its limit of ${MAX_PARTICIPANT_COUNT} athletes.`;

/** Adds `profile` to the duel. Joining again changes nothing. */
export default function joinDuel(shareCode, profile) {
    const participantRef = getDuelRef(shareCode, 'participants', profile.id);
    return commitOnline(async (transaction) => {
        if ((await transaction.get(participantRef)).exists()) return;
        transaction.set(participantRef, createParticipant(profile, serverTimestamp()));
    }, DENIED_MESSAGE);
}
