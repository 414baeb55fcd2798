import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import FieldMessage from './FieldMessage';
import Input from './Input';

/** A labelled input with its error or `hint` below. `accessory` overlays the trailing edge. */
export default function FormField({
    control,
    name,
    rules,
    label,
    hint,
    accessory,
    style,

    ...inputProps
}) {
    const controller = useController({ control, name, rules });
    return (
        <View style={[styles.field, style]}>
            <AppText variant="label" style={styles.label}>
                {label}
            </AppText>
            <View>
                <Input
                    controller={controller}
                    label={label}
                    style={accessory && styles.inputWithAccessory}
                    {...inputProps}
                />
                {accessory && <View style={styles.accessory}>{accessory}</View>}
            </View>
            <FieldMessage error={controller.fieldState.error?.message} hint={hint} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    label: { paddingHorizontal: 4 },
    inputWithAccessory: { paddingRight: 48 },
    accessory: { position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center' },
});
