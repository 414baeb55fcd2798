import isDeepEqual from 'fast-deep-equal';
import { useDuelCacheStore } from './persistence/persistedStores';

// Firestore's cache is memory-only on a phone, so joined duels are saved here for offline starts.

/** Returns `{ board, ownDetails, paceRival }` for a joined, active duel, or undefined. */
export const useCachedDuel = (shareCode) => useDuelCacheStore((state) => state.duels[shareCode]);

export function cacheDuel(shareCode, fields) {
    const previous = useDuelCacheStore.getState().duels[shareCode];
    const cachedDuel = { ...previous, ...fields };
    // Most duels are unchanged at startup, and each save writes all of them.
    if (isDeepEqual(previous, cachedDuel)) return;
    useDuelCacheStore.setState(({ duels }) => ({ duels: { ...duels, [shareCode]: cachedDuel } }));
}

export function setActiveShareCodes(activeShareCodes) {
    useDuelCacheStore.setState(({ duels }) => ({
        activeShareCodes,
        duels: Object.fromEntries(
            Object.entries(duels).filter(([shareCode]) => activeShareCodes.includes(shareCode)),
        ),
    }));
}

/** Drops a deleted duel without waiting for the server to purge its participants. */
export function removeCachedDuel(shareCode) {
    const { activeShareCodes } = useDuelCacheStore.getState();
    if (activeShareCodes) {
        setActiveShareCodes(activeShareCodes.filter((code) => code !== shareCode));
    }
}
