import Gauge from 'lucide-react-native/icons/gauge';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import describeEstimate from '../../../domain/coach/describeEstimate';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from './AppText';
import Notice from './Notice';

/** `warnsAboutCap` is for screens where the cap can still be changed. */
export default function WorkoutEstimate({ workout, warnsAboutCap = false }) {
    const estimate = useMemo(() => describeEstimate(workout), [workout]);
    if (!estimate) return null;
    if (warnsAboutCap && estimate.isCapOutOfReach) {
        return (
            <Notice
                tone="warning"
                icon={Gauge}
                message={`This cap is out of reach for most. ${estimate.text}`}
            />
        );
    }
    return (
        <View style={[layout.topAlignedRow, styles.estimate]}>
            <Gauge size={19} color={colors.action} />
            <AppText variant="label" color="action" style={layout.fill}>
                {estimate.text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    estimate: { paddingHorizontal: 8, paddingVertical: 2 },
});
