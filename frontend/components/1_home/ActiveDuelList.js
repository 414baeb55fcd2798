import Swords from 'lucide-react-native/icons/swords';
import { View } from 'react-native';
import { watchActiveShareCodes } from '../../../backend/data';
import useNow from '../../hooks/useNow';
import useSubscription from '../../hooks/useSubscription';
import { useDuelCacheStore } from '../../stores/persistence/persistedStores';
import layout from '../../theme/layout';
import LoadingState from '../common/LoadingState';
import OfflineNotice from '../common/OfflineNotice';
import OfflineState from '../common/OfflineState';
import StateMessage from '../common/StateMessage';
import ActiveDuelCard from './ActiveDuelCard';

export default function ActiveDuelList({ profileId }) {
    const { activeShareCodes, duels } = useDuelCacheStore();
    const { isOffline } = useSubscription(watchActiveShareCodes, { profileId });
    const now = useNow();
    const boards = Object.values(duels)
        .map(({ board }) => board)
        .sort((first, second) => first.duel.deadline - second.duel.deadline);

    if (boards.length === 0) {
        if (isOffline) {
            return <OfflineState message="Your duels will show up when you’re back online." />;
        }
        if (activeShareCodes?.length !== 0) return <LoadingState label="Loading your duels…" />;
        return <StateMessage icon={Swords} title="No duels yet — generate your first WOD." />;
    }
    return (
        <View style={layout.stack}>
            {isOffline && (
                <OfflineNotice message="No connection. Your duels and the clock still work." />
            )}
            {boards.map((board) => (
                <ActiveDuelCard
                    key={board.duel.shareCode}
                    board={board}
                    profileId={profileId}
                    now={now}
                />
            ))}
        </View>
    );
}
