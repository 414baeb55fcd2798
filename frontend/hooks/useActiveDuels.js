import { watchActiveShareCodes, watchDuels } from '../../backend/data';
import { useDuelCacheStore } from '../stores/persistence/persistedStores';
import useSubscription from './useSubscription';

/** Returns the athlete's active `duels`, earliest deadline first. */
export default function useActiveDuels(profileId) {
    const { activeShareCodes, duels: cachedDuels } = useDuelCacheStore();
    const { data: shareCodes, isOffline } = useSubscription(watchActiveShareCodes, { profileId });

    // A duel is listed from its own document, without waiting for its board to be downloaded.
    const isUncached = (shareCode) => !cachedDuels[shareCode];
    const { data: liveDuels = [] } = useSubscription(
        watchDuels,
        shareCodes?.some(isUncached) ? { shareCodes } : null,
    );

    const duels = [
        ...Object.values(cachedDuels).map(({ board }) => board.duel),
        ...liveDuels.filter(({ shareCode }) => isUncached(shareCode)),
    ].sort((first, second) => first.deadline - second.deadline);
    return { duels, isLoading: duels.length !== activeShareCodes?.length, isOffline };
}
