import { useEffect } from 'react';
import { watchActiveShareCodes } from '../../backend/data';
import useSubscription from '../hooks/useSubscription';
import useUncachedDuels from '../hooks/useUncachedDuels';
import { setActiveShareCodes } from '../stores/duelCacheStore';
import { pruneDeliveredEntries } from '../stores/outboxStore';
import { useAttemptStore, useDuelCacheStore } from '../stores/persistence/persistedStores';
import JoinedDuelSync from './JoinedDuelSync';
import LiveProgressSync from './LiveProgressSync';
import useBadgeAnnouncements from './useBadgeAnnouncements';
import useClockCheckpoints from './useClockCheckpoints';
import useDeviceRegistration from './useDeviceRegistration';
import useOutboxDelivery from './useOutboxDelivery';

/** Owns the background work of the signed-in account. It renders nothing visible. */
export default function AccountSync({ profile }) {
    useOutboxDelivery();
    useClockCheckpoints();
    useBadgeAnnouncements(profile.id);
    useDeviceRegistration(profile);

    const { data: shareCodes } = useSubscription(watchActiveShareCodes, { profileId: profile.id });
    useEffect(() => {
        if (!shareCodes) return;
        setActiveShareCodes(shareCodes);
        pruneDeliveredEntries(shareCodes);
    }, [shareCodes]);

    // A new duel's board is downloaded after the duel itself, which is all that Home needs to list it.
    const cachedDuels = useDuelCacheStore((state) => state.duels);
    const areDuelsListed = useUncachedDuels(shareCodes) !== undefined;
    const syncedShareCodes = shareCodes?.filter((code) => areDuelsListed || cachedDuels[code]);

    const attempts = useAttemptStore((state) => state.attempts);
    const liveAttempts = Object.values(attempts).filter(({ mode }) => mode === 'live');
    return (
        <>
            {syncedShareCodes?.map((shareCode) => (
                <JoinedDuelSync key={shareCode} shareCode={shareCode} profileId={profile.id} />
            ))}
            {liveAttempts.map((attempt) => (
                <LiveProgressSync
                    key={attempt.sessionId}
                    attempt={attempt}
                    profileId={profile.id}
                />
            ))}
        </>
    );
}
