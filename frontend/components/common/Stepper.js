import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

const REPEAT_INTERVAL_MS = 90;

/** An IconButton that repeats `onPress` while it is held. */
function StepButton({ disabled, onPress, ...buttonProps }) {
    const [isHeld, setIsHeld] = useState(false);
    // A disabled control reports no release.
    if (isHeld && disabled) setIsHeld(false);

    const repeatPress = useEffectEvent(() => {
        if (!disabled) onPress();
    });
    useEffect(() => {
        if (!isHeld) return undefined;
        repeatPress();
        const interval = setInterval(repeatPress, REPEAT_INTERVAL_MS);
        return () => clearInterval(interval);
    }, [isHeld]);

    return (
        <IconButton
            disabled={disabled}
            onPress={onPress}
            onLongPress={() => setIsHeld(true)}
            onPressOut={() => setIsHeld(false)}
            {...buttonProps}
        />
    );
}

/** Moves `value` through the ascending `steps`. */
export default function Stepper({ label, steps, value, formatValue = String, onChange, style }) {
    const previousValue = steps.findLast((step) => step < value);
    const nextValue = steps.find((step) => step > value);
    return (
        <View style={[styles.stepper, style]}>
            <StepButton
                icon={Minus}
                label={`Decrease ${label}`}
                disabled={previousValue === undefined}
                onPress={() => onChange(previousValue)}
            />
            <AppText variant="label" align="center" aria-live="polite" style={styles.value}>
                {formatValue(value)}
            </AppText>
            <StepButton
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
