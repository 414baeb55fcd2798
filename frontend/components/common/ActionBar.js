import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';

export const ACTION_BAR_PADDING = 12;

/** Pins a screen's main actions above the home indicator. */
export default function ActionBar({ children, onLayout }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <View
            onLayout={onLayout}
            style={[styles.bar, { paddingBottom: Math.max(bottom, ACTION_BAR_PADDING) }]}
        >
            <View style={[layout.column, layout.stack]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { paddingTop: 8, backgroundColor: colors.page },
});
