import { StyleSheet } from 'react-native';
import layout from '../../theme/layout';
import { colors, sizes } from '../../theme/tokens';
import Touchable from './Touchable';

export default function IconButton({
    icon: Icon,
    label,
    color = 'text',
    disabled,
    ...touchableProps
}) {
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            style={[styles.button, layout.centered, disabled && styles.disabled]}
            {...touchableProps}
        >
            <Icon size={22} color={colors[color]} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: sizes.touchTarget, height: sizes.touchTarget },
    disabled: { opacity: 0.3 },
});
