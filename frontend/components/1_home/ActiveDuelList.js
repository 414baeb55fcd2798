import Swords from 'lucide-react-native/icons/swords';
import { View } from 'react-native';
import useActiveDuels from '../../hooks/useActiveDuels';
import useNow from '../../hooks/useNow';
import layout from '../../theme/layout';
import LoadingState from '../common/LoadingState';
import OfflineNotice from '../common/OfflineNotice';
import OfflineState from '../common/OfflineState';
import StateMessage from '../common/StateMessage';
import ActiveDuelCard from './ActiveDuelCard';

export default function ActiveDuelList({ profileId }) {
    const { duels, isLoading, isOffline } = useActiveDuels(profileId);
    const now = useNow();

    if (duels.length === 0) {
        if (isOffline) {
            return <OfflineState message="Your duels will show up when you’re back online." />;
        }
        if (isLoading) return <LoadingState label="Loading your duels…" />;
        return <StateMessage icon={Swords} title="No duels yet — generate your first WOD." />;
    }
    return (
        <View style={layout.stack}>
            {isOffline && (
                <OfflineNotice message="No connection. Your duels and the clock still work." />
            )}
            {duels.map((duel) => (
                <ActiveDuelCard key={duel.shareCode} duel={duel} profileId={profileId} now={now} />
            ))}
        </View>
    );
}
