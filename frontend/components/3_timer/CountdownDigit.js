import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { COUNTDOWN_SEC } from '../../../domain/clock/attemptTransitions';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import LedDigits from '../common/LedDigits';

export default function CountdownDigit({ remainingSec, size }) {
    const scale = useSharedValue(1);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    useEffect(() => {
        if (remainingSec > COUNTDOWN_SEC) return;
        scale.set(0.7);
        scale.set(withTiming(1, { duration: MOTION_DURATION_MS }));
    }, [remainingSec, scale]);

    return (
        <Animated.View style={scaleStyle}>
            <LedDigits text={String(remainingSec)} size={size} testID="countdown-digit" />
        </Animated.View>
    );
}
