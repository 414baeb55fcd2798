import { ActivityIndicator, StyleSheet } from 'react-native';
import layout from '../../theme/layout';
import { colors, radii, sizes } from '../../theme/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

const TONES = {
    primary: { fill: 'action', text: 'textInverse' },
    tonal: { fill: 'actionTint', text: 'action' },
    go: { fill: 'go', text: 'text' },
    neutral: { fill: 'field', text: 'text' },
    danger: { fill: 'dangerTint', text: 'danger' },
    disabled: { fill: 'field', text: 'textSecondary' },
};

/** `icon` sits at the trailing edge; `leadingIcon` is centred together with the label. */
export default function Button({
    label,
    tone = 'primary',
    icon: Icon,
    leadingIcon: LeadingIcon,
    disabled = false,
    isBusy = false,
    style,
    ...touchableProps
}) {
    const { fill, text } = TONES[disabled ? 'disabled' : tone];
    return (
        <Touchable
            disabled={disabled || isBusy}
            aria-busy={isBusy}
            style={[
                styles.button,
                Icon && styles.withIcon,
                { backgroundColor: colors[fill] },
                style,
            ]}
            {...touchableProps}
        >
            {LeadingIcon && <LeadingIcon size={19} color={colors[text]} />}
            <AppText
                variant="button"
                color={text}
                align={Icon ? 'left' : 'center'}
                style={layout.shrink}
            >
                {label}
            </AppText>
            {isBusy && <ActivityIndicator color={colors[text]} aria-hidden />}
            {Icon && !isBusy && <Icon size={22} color={colors[text]} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 8,
        paddingVertical: 6,
        borderRadius: radii.button,
    },
    withIcon: { justifyContent: 'space-between', paddingHorizontal: 22 },
});
