import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import { fonts, MAX_FONT_SCALE } from '../../theme/typography';

/** A text box bound to `controller`, the return value of react-hook-form's useController. */
export default function Input({ controller, label, style, onFocus, ...inputProps }) {
    const [isFocused, setIsFocused] = useState(false);
    const { ref, value, onChange, onBlur } = controller.field;
    const { invalid } = controller.fieldState;

    function handleFocus() {
        setIsFocused(true);
        onFocus?.();
    }

    function handleBlur() {
        setIsFocused(false);
        onBlur();
    }

    return (
        <TextInput
            ref={ref}
            value={value}
            onChangeText={onChange}
            onFocus={handleFocus}
            onBlur={handleBlur}
            submitBehavior={inputProps.enterKeyHint === 'next' ? 'submit' : undefined}
            aria-label={label}
            aria-invalid={invalid}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.textSecondary}
            style={[
                styles.input,
                value === '' && styles.empty,
                style,
                isFocused && styles.focused,
                invalid && styles.invalid,
            ]}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        minHeight: 48,
        minWidth: 0,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderWidth: 2,
        borderColor: colors.transparent,
        borderRadius: radii.field,
        backgroundColor: colors.field,
        color: colors.text,
        fontFamily: fonts.semiBold,
        fontSize: 16,
        // The border is the focus indicator.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    empty: { fontFamily: fonts.medium },
    focused: { borderColor: colors.outline, backgroundColor: colors.outlineTint },
    invalid: { borderColor: colors.danger },
});
