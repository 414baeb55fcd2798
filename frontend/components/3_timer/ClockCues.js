import { useEffect, useRef } from 'react';
import { StyleSheet, Vibration } from 'react-native';
import Animated, {
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import findDueCue from '../../../domain/clock/findDueCue';
import { SECOND_MS } from '../../../domain/time/units';
import { playSound } from '../../platform/sounds';
import { useDeviceStore } from '../../stores/persistence/persistedStores';
import subscribeToTicks from '../../stores/subscribeToTicks';
import { CUE_TONES } from '../../theme/cueTones';
import { colors } from '../../theme/tokens';

// The flash is a signal and moves nothing, so it also runs under reduced motion.
const FLASH_FADE = { duration: 450, reduceMotion: ReduceMotion.Never };

/** Signals each cue of `attempt` with a sound, a vibration and a flash over the screen. */
export default function ClockCues({ attempt }) {
    const flashOpacity = useSharedValue(0);
    const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));
    const previousTickAt = useRef(null);

    useEffect(
        () =>
            subscribeToTicks(attempt, (now) => {
                const cue = findDueCue(attempt, previousTickAt.current ?? now, now);
                previousTickAt.current = now;
                if (!cue) return;

                const { beepSec, count } = CUE_TONES[cue];
                if (!useDeviceStore.getState().isMuted) playSound(cue);
                Vibration.vibrate(Math.round(beepSec * count * SECOND_MS));
                flashOpacity.set(cue === 'countdown' ? 0.12 : 0.6);
                flashOpacity.set(withTiming(0, FLASH_FADE));
            }),
        [attempt, flashOpacity],
    );

    return (
        <Animated.View
            testID="clock-flash"
            style={[StyleSheet.absoluteFill, styles.flash, flashStyle]}
        />
    );
}

const styles = StyleSheet.create({
    flash: { backgroundColor: colors.page, pointerEvents: 'none' },
});
