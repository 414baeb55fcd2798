import { nanoid } from 'nanoid/non-secure';
import { deliverScore } from '../../backend/data';
import { createOutboxEntry } from '../../domain/scores/outboxEntry';
import omitKey from './omitKey';
import { useOutboxStore } from './persistence/persistedStores';
import { getServerNow } from './timeSource';

const inFlightShareCodes = new Set();

/** Returns the athlete's score for `shareCode` that is not on the server, or null. */
export function useUndeliveredEntry(shareCode) {
    const entry = useOutboxStore((state) => state.entries[shareCode]);
    return entry && entry.state !== 'delivered' ? entry : null;
}

function saveEntry(entry) {
    return useOutboxStore.setState(({ entries }) => ({
        entries: { ...entries, [entry.shareCode]: entry },
    }));
}

/** Queues `submission` to replace `knownScore`, and resolves once it is saved on the device. */
export async function enqueueScore(submission, knownScore) {
    const previousEntry = useOutboxStore.getState().entries[submission.shareCode];
    await saveEntry(
        createOutboxEntry({ ...submission, submissionId: nanoid() }, knownScore, previousEntry),
    );
}

/** Resolves once the entry of `shareCode` is no longer pending, or after `timeoutMs`. */
export function waitForDelivery(shareCode, timeoutMs) {
    return new Promise((resolve) => {
        const timer = setTimeout(stopWaiting, timeoutMs);
        const unsubscribe = useOutboxStore.subscribe(({ entries }) => {
            if (entries[shareCode]?.state !== 'pending') stopWaiting();
        });
        function stopWaiting() {
            clearTimeout(timer);
            unsubscribe();
            resolve();
        }
    });
}

export function removeOutboxEntry(shareCode) {
    useOutboxStore.setState(({ entries }) => ({ entries: omitKey(entries, shareCode) }));
}

/** A delivered entry is kept while its duel is active, because an edit may have to replace it. */
export function pruneDeliveredEntries(activeShareCodes) {
    Object.values(useOutboxStore.getState().entries)
        .filter(
            ({ shareCode, state }) =>
                state === 'delivered' && !activeShareCodes.includes(shareCode),
        )
        .forEach(({ shareCode }) => removeOutboxEntry(shareCode));
}

/** Settles the entry that `storedScore` came from, without waiting for its acknowledgement. */
export function confirmDelivery(storedScore) {
    const entry = useOutboxStore.getState().entries[storedScore.duelId];
    if (entry?.submissionId === storedScore.submissionId && entry.state !== 'delivered') {
        saveEntry({ ...entry, state: 'delivered' });
    }
}

async function deliverEntry(entry) {
    const { shareCode, submissionId } = entry;
    inFlightShareCodes.add(shareCode);
    const state = await deliverScore(entry, getServerNow()).catch(() => 'pending');
    inFlightShareCodes.delete(shareCode);

    // The entry may have been edited, or its account signed out, during the request.
    const isCurrent = useOutboxStore.getState().entries[shareCode]?.submissionId === submissionId;
    if (isCurrent && state !== 'pending') saveEntry({ ...entry, state });
}

export function getPendingEntries() {
    return Object.values(useOutboxStore.getState().entries).filter(
        ({ state }) => state === 'pending',
    );
}

export function deliverPendingEntries() {
    getPendingEntries()
        .filter(({ shareCode }) => !inFlightShareCodes.has(shareCode))
        .forEach(deliverEntry);
}
