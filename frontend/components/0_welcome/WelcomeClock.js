import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatClockDigits } from '../../../domain/clock/clockDisplay';
import { SECOND_MS } from '../../../domain/time/units';
import layout from '../../theme/layout';
import ReducedMotionContext from '../../theme/ReducedMotionContext';
import { colors, radii, shadows, sizes } from '../../theme/tokens';
import AppText from '../common/AppText';
import LedDigits, { measureLedText } from '../common/LedDigits';

const START_SEC = 12 * 60;
const HORIZONTAL_MARGIN = 96;

/** The gym clock, counting down as an illustration. */
export default function WelcomeClock() {
    const [tickCount, setTickCount] = useState(0);
    const isFocused = useIsFocused();
    const isMotionReduced = useContext(ReducedMotionContext);
    const { width } = useWindowDimensions();

    useEffect(() => {
        if (!isFocused || isMotionReduced) return undefined;
        const interval = setInterval(() => setTickCount((count) => count + 1), SECOND_MS);
        return () => clearInterval(interval);
    }, [isFocused, isMotionReduced]);

    const digits = formatClockDigits(START_SEC - (tickCount % START_SEC));
    const availableWidth = Math.min(width, sizes.maxContentWidth) - HORIZONTAL_MARGIN;
    return (
        <View style={[styles.panel, layout.centered]}>
            <LedDigits text={digits} size={availableWidth / measureLedText(digits)} />
            <AppText variant="label" color="clockFigure">
                AMRAP · For Time · solo or live
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {
        gap: 18,
        paddingTop: 32,
        paddingBottom: 20,
        borderRadius: radii.card,
        backgroundColor: colors.clockPage,
        boxShadow: shadows.raised,
    },
});
