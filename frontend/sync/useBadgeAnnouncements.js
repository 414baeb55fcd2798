import { useEffect, useState } from 'react';
import { watchBadgeAwards } from '../../backend/data';
import BADGE_DEFINITIONS from '../../domain/badges/badgeDefinitions';
import getAwardId from '../../domain/badges/getAwardId';
import { DAY_MS, MINUTE_MS } from '../../domain/time/units';
import BadgeDisc from '../components/common/BadgeDisc';
import useSubscription from '../hooks/useSubscription';
import { useSeenStore } from '../stores/persistence/persistedStores';
import { getServerNow } from '../stores/timeSource';
import { showToast } from '../stores/toastStore';

// Bounds the reads at each launch.
const WATCH_WINDOW_MS = 30 * DAY_MS;
// On a device's first sync, older awards were presumably seen elsewhere.
const FIRST_SYNC_WINDOW_MS = 10 * MINUTE_MS;

function describeBadges(badges) {
    const titles = badges.map(({ title }) => title).join(', ');
    return badges.length === 1
        ? { title: `Badge earned: ${titles}`, message: badges[0].reason }
        : { title: `Badges earned: ${titles}` };
}

function announceNewAwards(awards) {
    const { announcedAwardIds } = useSeenStore.getState();
    const newAwards = announcedAwardIds
        ? awards.filter((award) => !announcedAwardIds.includes(getAwardId(award)))
        : awards.filter(({ awardedAt }) => getServerNow() - awardedAt < FIRST_SYNC_WINDOW_MS);
    useSeenStore.setState({ announcedAwardIds: awards.map(getAwardId) });

    const badges = BADGE_DEFINITIONS.filter(({ code }) =>
        newAwards.some(({ badgeCode }) => badgeCode === code),
    );
    if (badges.length === 0) return;
    showToast({
        ...describeBadges(badges),
        leading: <BadgeDisc badgeCode={badges[0].code} size={44} />,
    });
}

export default function useBadgeAnnouncements(profileId) {
    const [since] = useState(() => getServerNow() - WATCH_WINDOW_MS);
    const { data: awards } = useSubscription(watchBadgeAwards, { profileId, since });
    useEffect(() => {
        if (awards) announceNewAwards(awards);
    }, [awards]);
}
