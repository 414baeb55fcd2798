import { StyleSheet } from 'react-native';
import layout from '../../theme/layout';
import { colors, radii, sizes } from '../../theme/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

const UNSELECTED_TONE = { fill: 'field', text: 'text' };
const SINGLE_CHOICE_TONE = { fill: 'text', text: 'textInverse' };
const MULTIPLE_CHOICE_TONE = { fill: 'actionTint', text: 'action' };

/** `role` is 'radio' for one choice of several, 'checkbox' for any number, or 'button'. */
export default function Chip({ label, role, isSelected, icon: Icon, onPress }) {
    const selectedTone = role === 'radio' ? SINGLE_CHOICE_TONE : MULTIPLE_CHOICE_TONE;
    const { fill, text } = isSelected ? selectedTone : UNSELECTED_TONE;
    return (
        <Touchable
            role={role}
            aria-checked={role === 'button' ? undefined : isSelected}
            onPress={onPress}
            style={[styles.chip, layout.centered, { backgroundColor: colors[fill] }]}
        >
            {Icon && <Icon size={16} color={colors[text]} />}
            <AppText variant="label" color={text}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        gap: 6,
        paddingHorizontal: 18,
        borderRadius: radii.chip,
    },
});
