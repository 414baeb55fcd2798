import { getDocFromServer, serverTimestamp } from 'firebase/firestore';
import { isDuelActive } from '../../domain/duels/duelStatus';
import getSortKey from '../../domain/scores/getSortKey';
import { getDeliveryState } from '../../domain/scores/outboxEntry';
import { isSameResult } from '../../domain/scores/scoreResult';
import commitOnline from '../firestore/commitOnline';
import { getDuelRef, readSnapshot } from '../firestore/database';

function writeScore(transaction, entry, { replacesSubmissionId, submittedAt }) {
    const { shareCode, profileId, result, note, splitsSec } = entry;
    transaction.set(getDuelRef(shareCode, 'scores', profileId), {
        id: profileId,
        duelId: shareCode,
        profileId,
        ...result,
        sortKey: getSortKey(entry.workout, result),
        submittedAt,
        mode: entry.mode,
        submissionId: entry.submissionId,
        replacesSubmissionId,
    });
    transaction.set(getDuelRef(shareCode, 'scoreDetails', profileId), {
        profileId,
        note,
        splitsSec,
    });
    return 'delivered';
}

/** Takes one round trip. The rules refuse it unless the stored score is the one its author saw. */
function replaceKnownScore(entry) {
    return commitOnline(async (transaction) =>
        writeScore(transaction, entry, {
            replacesSubmissionId: entry.replaceableIds[0],
            submittedAt: serverTimestamp(),
        }),
    );
}

/** Resolves the entry from the stored score if possible, and otherwise through `handlePending`. */
function resolveAgainstServer(entry, handlePending) {
    return commitOnline(async (transaction) => {
        const scoreRef = getDuelRef(entry.shareCode, 'scores', entry.profileId);
        const storedScore = (await transaction.get(scoreRef)).data();
        const state = getDeliveryState(entry, storedScore);
        return state === 'pending' ? handlePending(transaction, storedScore) : state;
    });
}

function replaceStoredScore(entry) {
    return resolveAgainstServer(entry, (transaction, storedScore) => {
        const isResultUnchanged = storedScore && isSameResult(storedScore, entry.result);
        return writeScore(transaction, entry, {
            replacesSubmissionId: storedScore?.submissionId ?? null,
            submittedAt: isResultUnchanged ? storedScore.submittedAt : serverTimestamp(),
        });
    });
}

async function classifyRefusal(entry, now) {
    const duel = readSnapshot(await getDocFromServer(getDuelRef(entry.shareCode)));
    if (!duel) return 'duelDeleted';
    return resolveAgainstServer(entry, () => (isDuelActive(duel, now) ? 'rejected' : 'tooLate'));
}

/** Sends an outbox `entry` at most once and returns its new state. Throws when unreachable. */
export default async function deliverScore(entry, now) {
    const writeSteps = entry.changesResult
        ? [replaceKnownScore, replaceStoredScore]
        : [replaceStoredScore];
    for (const runStep of [...writeSteps, classifyRefusal]) {
        try {
            return await runStep(entry, now);
        } catch (error) {
            if (error.code !== 'permission-denied') throw error;
        }
    }
    // The rules refuse to read a duel only when it is deleted.
    return 'duelDeleted';
}
