import { watchDuels } from '../../backend/data';
import { useDuelCacheStore } from '../stores/persistence/persistedStores';
import useSubscription from './useSubscription';

/** Returns the duels among `shareCodes` that the device has not saved, or undefined while they load. */
export default function useUncachedDuels(shareCodes = []) {
    const cachedDuels = useDuelCacheStore((state) => state.duels);
    const isUncached = (shareCode) => !cachedDuels[shareCode];
    const hasUncachedDuel = shareCodes.some(isUncached);
    const { data: duels } = useSubscription(watchDuels, hasUncachedDuel ? { shareCodes } : null);
    return hasUncachedDuel ? duels?.filter(({ shareCode }) => isUncached(shareCode)) : [];
}
