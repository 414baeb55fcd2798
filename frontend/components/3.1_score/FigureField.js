import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { fonts } from '../../theme/typography';
import Input from '../common/Input';
import SectionHeading from '../common/SectionHeading';

/** A large numeric input. Its parent shows the error, which can be wider than the field. */
export default function FigureField({ control, name, label, style, ...inputProps }) {
    const controller = useController({ control, name });
    return (
        <View style={[styles.field, style]}>
            <SectionHeading title={label} />
            <Input
                controller={controller}
                label={label}
                inputMode="numeric"
                placeholder="0"
                selectTextOnFocus
                autoComplete="off"
                style={styles.input}
                {...inputProps}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 8 },
    input: {
        minHeight: 80,
        paddingHorizontal: 4,
        borderRadius: radii.button,
        fontFamily: fonts.display,
        fontSize: 40,
        textAlign: 'center',
    },
});
