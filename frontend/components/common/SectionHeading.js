import { StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import { sizes } from '../../theme/tokens';
import AppText from './AppText';

/** `children` is an optional trailing control. */
export default function SectionHeading({ title, children }) {
    return (
        <View style={[layout.row, styles.heading]}>
            <AppText variant="heading" role="heading" aria-level={2} style={layout.fill}>
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { minHeight: sizes.touchTarget, marginBottom: -8, paddingHorizontal: 4 },
});
