import { StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

/** A labelled row that either has a trailing control in `children` or is itself pressable. */
export default function SettingRow({ label, hint, color, isLast = false, onPress, children }) {
    const Container = onPress ? Touchable : View;
    return (
        <Container onPress={onPress} style={[layout.row, styles.row, !isLast && styles.divided]}>
            <View style={layout.fill}>
                <AppText color={color}>{label}</AppText>
                {hint && (
                    <AppText variant="caption" color="textSecondary">
                        {hint}
                    </AppText>
                )}
            </View>
            {children}
        </Container>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 54, paddingVertical: 8, paddingHorizontal: 4 },
    divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
});
