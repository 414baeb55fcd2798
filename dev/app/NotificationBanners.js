import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import navigationRef from '../../frontend/navigation/navigationRef';
import { useIsOnline } from '../../frontend/stores/networkStore';
import { useProfile } from '../../frontend/stores/sessionStore';
import { showToast } from '../../frontend/stores/toastStore';
import { colors } from '../../frontend/theme/tokens';

const POLL_INTERVAL_MS = 1500;

function showBanner({ title, body, duelId }) {
    showToast({
        title,
        message: body,
        leading: <Bell size={22} color={colors.textInverse} />,
        onPress: () => navigationRef.navigate('Duel', { shareCode: duelId }),
    });
}

/** Shows the local notifier's events on the recipient's device. */
export default function NotificationBanners({ inboxUrl }) {
    const profileId = useProfile()?.id;
    const isOnline = useIsOnline();

    useEffect(() => {
        if (!profileId || !isOnline) return undefined;
        const controller = new AbortController();
        const interval = setInterval(() => {
            fetch(`${inboxUrl}/inboxes/${profileId}/take-unread`, {
                method: 'POST',
                signal: controller.signal,
            })
                .then((response) => response.json())
                .then((events) => events.forEach(showBanner))
                // An unreachable inbox keeps its events for the next poll.
                .catch(() => {});
        }, POLL_INTERVAL_MS);
        return () => {
            clearInterval(interval);
            controller.abort();
        };
    }, [inboxUrl, profileId, isOnline]);

    return null;
}
