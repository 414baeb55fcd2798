import { getDocFromServer, serverTimestamp } from 'firebase/firestore';
import { isDuelActive } from '../../domain/duels/duelStatus';
import getSortKey from '../../domain/scores/getSortKey';
import { getDeliveryState } from '../../domain/scores/outboxEntry';
import { isSameResult } from '../../domain/scores/scoreResult';
import commitOnline from '../firestore/commitOnline';
import { getDuelRef, readSnapshot } from '../firestore/database';

function buildScoreFields(entry, storedScore) {
    const { profileId, result } = entry;
    const isResultUnchanged = storedScore && isSameResult(storedScore, result);
    return {
        id: profileId,
        duelId: entry.shareCode,
        profileId,
        ...result,
        sortKey: getSortKey(entry.workout, result),
        submittedAt: isResultUnchanged ? storedScore.submittedAt : serverTimestamp(),
        mode: entry.mode,
        submissionId: entry.submissionId,
        replacesSubmissionId: storedScore?.submissionId ?? null,
    };
}

/** Resolves the entry from the stored score if possible, and otherwise through `handlePending`. */
function resolveAgainstServer(entry, handlePending) {
    return commitOnline(async (transaction) => {
        const snapshot = await transaction.get(
            getDuelRef(entry.shareCode, 'scores', entry.profileId),
        );
        const state = getDeliveryState(entry, snapshot.data());
        return state === 'pending' ? handlePending(transaction, snapshot) : state;
    });
}

function writeScore(entry) {
    const { shareCode, profileId, note, splitsSec } = entry;
    return resolveAgainstServer(entry, (transaction, snapshot) => {
        transaction.set(snapshot.ref, buildScoreFields(entry, snapshot.data()));
        transaction.set(getDuelRef(shareCode, 'scoreDetails', profileId), {
            profileId,
            note,
            splitsSec,
        });
        return 'delivered';
    });
}

async function classifyRefusal(entry, now) {
    try {
        const duel = readSnapshot(await getDocFromServer(getDuelRef(entry.shareCode)));
        if (!duel) return 'duelDeleted';
        return await resolveAgainstServer(entry, () =>
            isDuelActive(duel, now) ? 'rejected' : 'tooLate',
        );
    } catch (error) {
        if (error.code === 'permission-denied') return 'duelDeleted';
        throw error;
    }
}

/** Sends an outbox `entry` at most once and returns its new state. Throws when unreachable. */
export default async function deliverScore(entry, now) {
    try {
        return await writeScore(entry);
    } catch (error) {
        if (error.code === 'permission-denied') return classifyRefusal(entry, now);
        throw error;
    }
}
