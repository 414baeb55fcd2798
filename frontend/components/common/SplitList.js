import { StyleSheet, View } from 'react-native';
import getRoundDurations from '../../../domain/clock/getRoundDurations';
import formatDuration from '../../../domain/time/formatDuration';
import layout from '../../theme/layout';
import AppText from './AppText';
import Card from './Card';

export default function SplitList({ splitsSec }) {
    if (splitsSec.length === 0) return null;
    return (
        <View testID="split-list" style={layout.wrappingRow}>
            {getRoundDurations(splitsSec).map((durationSec, index) => (
                <Card key={index} style={styles.split}>
                    <AppText
                        variant="caption"
                        color="textSecondary"
                        align="center"
                    >{`Round ${index + 1}`}</AppText>
                    <AppText variant="strong" align="center">
                        {formatDuration(durationSec)}
                    </AppText>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    split: { minWidth: 65, paddingHorizontal: 6, paddingVertical: 8 },
});
