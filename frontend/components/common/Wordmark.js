import { StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import AppText from './AppText';
import LedDigits from './LedDigits';

/** The app's mark and name. `children` is an optional trailing element. */
export default function Wordmark({ children }) {
    return (
        <View style={[layout.row, styles.bar]}>
            <View style={[styles.mark, layout.centered]}>
                <LedDigits text="321" size={13} />
            </View>
            <AppText variant="wordmark" allowFontScaling={false} style={layout.fill}>
                Chalkoff
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { minHeight: 56 },
    mark: { width: 40, height: 40, borderRadius: radii.field, backgroundColor: colors.clockPage },
});
