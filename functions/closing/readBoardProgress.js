import shouldCloseEarly from '../../domain/duels/shouldCloseEarly.js';
import { getDuelRef } from '../database.js';
import countDocuments from '../firestore/countDocuments.js';

/** Resolves to `{ scoreCount, isComplete }` from two count queries, which take no locks. */
export default async function readBoardProgress({ shareCode, expectedAthletes }) {
    const [scoreCount, participantCount] = await Promise.all([
        countDocuments(getDuelRef(shareCode).collection('scores')),
        countDocuments(getDuelRef(shareCode).collection('participants')),
    ]);
    const isComplete = shouldCloseEarly({ participantCount, scoreCount, expectedAthletes });
    return { scoreCount, isComplete };
}
