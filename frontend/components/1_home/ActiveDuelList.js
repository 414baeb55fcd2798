import { useNavigation } from '@react-navigation/native';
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

function EmptyState({ hasPlayed }) {
    const navigation = useNavigation();
    if (!hasPlayed) {
        return <StateMessage icon={Swords} title="No duels yet — generate your first WOD." />;
    }
    return (
        <StateMessage
            icon={Swords}
            title="No duels running"
            message="Start the next one, or see how the last one ended."
            action={{ label: 'See your results', onPress: () => navigation.navigate('History') }}
        />
    );
}

export default function ActiveDuelList({ profile: { id: profileId, played } }) {
    const { duels, isLoading, isOffline } = useActiveDuels(profileId);
    const now = useNow();

    if (duels.length === 0) {
        if (isOffline) {
            return <OfflineState message="Your duels will show up when you’re back online." />;
        }
        if (isLoading) return <LoadingState label="Loading your duels…" />;
        return <EmptyState hasPlayed={played > 0} />;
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
