import { StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import AppText from '../common/AppText';

export default function ResultFigures({ time, totalReps, perRound }) {
    const figures = { Time: time, 'Total reps': totalReps, 'Per round': perRound };
    return (
        <View style={[layout.wrappingRow, styles.banner]}>
            {Object.entries(figures).map(([label, value]) => (
                <View key={label}>
                    <AppText variant="figure" color="clockFigure" align="center">
                        {value}
                    </AppText>
                    <AppText variant="caption" color="textInverse" align="center">
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        justifyContent: 'space-evenly',
        paddingVertical: 20,
        borderRadius: radii.card,
        backgroundColor: colors.clockPanel,
    },
});
