import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';

export const LINE_HEIGHT_RATIO = 1.25;

/** Text sized by the clock's layout, which already fills the window, so system scaling is off. */
export default function ClockText({ size, color = 'textInverse', style, ...textProps }) {
    const metrics = { fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO };
    return (
        <AppText
            allowFontScaling={false}
            color={color}
            style={[styles.text, metrics, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    text: { userSelect: 'none' },
});
