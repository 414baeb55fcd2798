import { StyleSheet } from 'react-native';
import { sizes } from '../../theme/tokens';
import { fonts } from '../../theme/typography';
import AppText from './AppText';
import Touchable from './Touchable';

export default function TextButton({
    label,
    color = 'action',
    isUnderlined = false,
    style,
    ...touchableProps
}) {
    return (
        <Touchable style={[styles.button, style]} {...touchableProps}>
            <AppText
                variant="label"
                color={color}
                align="center"
                style={[styles.label, isUnderlined && styles.underlined]}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
    label: { fontFamily: fonts.bold },
    underlined: { textDecorationLine: 'underline' },
});
