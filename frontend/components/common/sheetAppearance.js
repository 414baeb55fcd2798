import { StyleSheet, View } from 'react-native';
import { colors, MOTION_DURATION_MS, radii } from '../../theme/tokens';

// The library's own background and handle announce themselves as sliders without a value.
function SheetBackground({ style }) {
    return <View style={[style, styles.background]} />;
}

function SheetHandle() {
    return (
        <View style={styles.handleArea}>
            <View style={styles.handle} />
        </View>
    );
}

/** Props shared by every BottomSheet. */
const sheetAppearance = {
    backgroundComponent: SheetBackground,
    handleComponent: SheetHandle,
    animationConfigs: { duration: MOTION_DURATION_MS },
    accessible: false,
    accessibilityRole: null,
    accessibilityLabel: null,
};

export default sheetAppearance;

const styles = StyleSheet.create({
    background: {
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.page,
        pointerEvents: 'none',
    },
    handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 2 },
    handle: {
        width: 40,
        height: 4,

        borderRadius: 2,
        backgroundColor: colors.silver,
    },
});
