import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

/** Returns the integers from `first` to `last`, inclusive. */
export const createRange = (first, last) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Moves `value` through the ascending `steps`. */
export default function Stepper({ label, steps, value, formatValue = String, onChange, style }) {
    const previousValue = steps.findLast((step) => step < value);
    const nextValue = steps.find((step) => step > value);
    return (
        <View style={[styles.stepper, style]}>
            <IconButton
                icon={Minus}
                label={`Decrease ${label}`}
                disabled={previousValue === undefined}
                onPress={() => onChange(previousValue)}
            />
            <AppText variant="label" align="center" aria-live="polite" style={styles.value}>
                {formatValue(value)}
            </AppText>
            <IconButton
                icon={Plus}
                label={`Increase ${label}`}
                disabled={nextValue === undefined}
                onPress={() => onChange(nextValue)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.chip,
        backgroundColor: colors.field,
    },
    value: { flexGrow: 1, minWidth: 56 },
});
