import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ResultList from '../components/4_history/ResultList';
import AppText from '../components/common/AppText';
import Chip from '../components/common/Chip';
import ChoiceChips from '../components/common/ChoiceChips';
import Screen from '../components/common/Screen';
import Sheet from '../components/common/Sheet';
import layout from '../theme/layout';

const FILTER_LABELS = { all: 'All duels', wins: 'Wins' };

export default function History() {
    const [filter, setFilter] = useState('all');
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function chooseFilter(nextFilter) {
        setFilter(nextFilter);
        setIsSheetOpen(false);
    }

    return (
        <Screen>
            <View style={[layout.column, layout.row, styles.header]}>
                <AppText variant="hero" role="heading" style={styles.title}>
                    History
                </AppText>
                <Chip
                    role="button"
                    isSelected
                    icon={ListFilter}
                    label={FILTER_LABELS[filter]}
                    onPress={() => setIsSheetOpen(true)}
                />
            </View>
            <ResultList key={filter} winsOnly={filter === 'wins'} />
            {isSheetOpen && (
                <Sheet title="Show" onClose={() => setIsSheetOpen(false)}>
                    <ChoiceChips
                        label="Filter"
                        options={FILTER_LABELS}
                        value={filter}
                        onChange={chooseFilter}
                    />
                </Sheet>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { minHeight: 68 },
    title: { flex: 1, paddingLeft: 4 },
});
