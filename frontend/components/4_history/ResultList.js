import HistoryIcon from 'lucide-react-native/icons/history';
import Trophy from 'lucide-react-native/icons/trophy';
import { FlatList } from 'react-native';
import useResultPages from '../../hooks/useResultPages';
import { useProfile } from '../../stores/sessionStore';
import layout from '../../theme/layout';
import LoadingState from '../common/LoadingState';
import Notice from '../common/Notice';
import OfflineNotice from '../common/OfflineNotice';
import OfflineState from '../common/OfflineState';
import StateMessage from '../common/StateMessage';
import ResultCard from './ResultCard';

const NO_RESULTS = {
    icon: HistoryIcon,
    title: 'Finished duels appear here.',
    message: 'A duel finishes at its deadline, or when everyone has scored.',
};
const NO_WINS = {
    icon: Trophy,
    title: 'No wins yet.',
    message: 'Your first crown is one duel away.',
};

export default function ResultList({ winsOnly }) {
    const { results, isOffline, hasMore, nextPage } = useResultPages(useProfile().id, winsOnly);
    if (!results) {
        return isOffline ? (
            <OfflineState message="Your history will load when you’re back online." />
        ) : (
            <LoadingState label="Loading your history…" />
        );
    }
    if (results.length === 0) return <StateMessage {...(winsOnly ? NO_WINS : NO_RESULTS)} />;

    const pageError = (
        <Notice
            tone="danger"
            message={nextPage.errorMessage}
            actions={[{ label: 'Try again', onPress: nextPage.run }]}
        />
    );
    return (
        <FlatList
            data={results}
            keyExtractor={({ duelId }) => duelId}
            renderItem={({ item }) => <ResultCard entry={item} />}
            onEndReached={hasMore && !nextPage.errorMessage ? nextPage.run : undefined}
            onEndReachedThreshold={0.5}
            ListHeaderComponent={
                isOffline ? (
                    <OfflineNotice message="No connection. Newer results may be missing." />
                ) : null
            }
            ListFooterComponent={nextPage.isBusy ? <LoadingState /> : pageError}
            contentContainerStyle={[layout.column, layout.scrollContent]}
        />
    );
}
