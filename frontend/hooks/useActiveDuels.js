import { watchActiveShareCodes } from '../../backend/data';
import { useDuelCacheStore } from '../stores/persistence/persistedStores';
import useSubscription from './useSubscription';
import useUncachedDuels from './useUncachedDuels';

/** Returns the athlete's active `duels`, earliest deadline first. */
export default function useActiveDuels(profileId) {
    const { activeShareCodes, duels: cachedDuels } = useDuelCacheStore();
    const { data: shareCodes, isOffline } = useSubscription(watchActiveShareCodes, { profileId });

    // A duel is listed from its own document, without waiting for its board to be downloaded.
    const uncachedDuels = useUncachedDuels(shareCodes) ?? [];

    const duels = [
        ...Object.values(cachedDuels).map(({ board }) => board.duel),
        ...uncachedDuels,
    ].sort((first, second) => first.deadline - second.deadline);
    return { duels, isLoading: duels.length !== activeShareCodes?.length, isOffline };
}
