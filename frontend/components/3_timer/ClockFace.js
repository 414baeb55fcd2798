import { StyleSheet, View } from 'react-native';
import { formatElapsedDigits } from '../../../domain/clock/clockDisplay';
import useDisplayedSec from '../../hooks/clock/useDisplayedSec';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import LedDigits, { measureLedText } from '../common/LedDigits';

// The share of `height` taken by the digits; the rest holds the progress bar and margins.
const DIGIT_HEIGHT_RATIO = 0.82;

/** The digits and progress bar, as large as `width` and `height` allow. Only this renders on a tick. */
export default function ClockFace({ attempt, isPaused, width, height }) {
    const elapsedSec = useDisplayedSec(attempt);
    const digits = formatElapsedDigits(attempt.workout, elapsedSec);
    const size = Math.floor(Math.min(width / measureLedText(digits), height * DIGIT_HEIGHT_RATIO));
    const track = {
        width: size * (measureLedText(digits) - 0.16),
        height: Math.max(5, size * 0.025),
        marginTop: Math.max(16, size * 0.07),
    };
    const progress = elapsedSec / attempt.workout.durationSec;
    return (
        <View
            accessible
            role="timer"
            aria-label={digits}
            style={[layout.centered, { height }, isPaused && styles.paused]}
        >
            <LedDigits text={digits} size={size} testID="clock-digits" />
            <View style={[styles.track, track]}>
                <View style={[styles.progress, { width: `${progress * 100}%` }]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    paused: { opacity: 0.75 },
    track: {
        flexDirection: 'row',
        overflow: 'hidden',
        borderRadius: 8,
        backgroundColor: colors.clockControl,
    },
    progress: { backgroundColor: colors.led },
});
