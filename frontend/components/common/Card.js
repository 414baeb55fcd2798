import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../../theme/tokens';
import Touchable from './Touchable';

export default function Card({ isRaised = false, style, ...containerProps }) {
    const Container = containerProps.onPress ? Touchable : View;
    return (
        <Container style={[isRaised ? styles.raised : styles.filled, style]} {...containerProps} />
    );
}

const styles = StyleSheet.create({
    filled: {
        paddingHorizontal: 18,
        paddingVertical: 14,
        borderRadius: radii.button,
        backgroundColor: colors.card,
    },
    raised: {
        paddingHorizontal: 20,
        paddingVertical: 18,
        borderRadius: radii.card,
        backgroundColor: colors.page,
        boxShadow: shadows.raised,
    },
});
