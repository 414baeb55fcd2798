import { useNavigation } from '@react-navigation/native';
import LoadingState from '../common/LoadingState';
import OfflineState from '../common/OfflineState';
import Screen from '../common/Screen';
import TopBar from '../common/TopBar';
import DuelUnavailableView from './DuelUnavailableView';
import OutboxNotice from './OutboxNotice';

/** Replaces a duel's screen while useBoard's `boardState` has no board. */
export default function DuelPlaceholder({ shareCode, boardState, title = 'Duel' }) {
    const navigation = useNavigation();
    if (boardState.isUnavailable) {
        return (
            <DuelUnavailableView homeLink={{ onPress: () => navigation.popTo('Root') }}>
                <OutboxNotice shareCode={shareCode} />
            </DuelUnavailableView>
        );
    }
    return (
        <Screen>
            <TopBar title={title} />
            {boardState.isOffline ? (
                <OfflineState message="This duel will open when you’re back online." />
            ) : (
                <LoadingState label="Opening the duel…" />
            )}
        </Screen>
    );
}
