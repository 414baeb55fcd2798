import { useContext, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useSeenStore } from '../../stores/persistence/persistedStores';
import ReducedMotionContext from '../../theme/ReducedMotionContext';
import { colors } from '../../theme/tokens';

const CONFETTI_COLORS = [colors.gold, colors.go, colors.led, colors.action, colors.pastelPurple];

/** Fires once for each duel won. */
export default function WinnerConfetti({ shareCode }) {
    const { width } = useWindowDimensions();
    const isMotionReduced = useContext(ReducedMotionContext);
    const [isPlaying, setIsPlaying] = useState(
        () => !useSeenStore.getState().celebratedShareCodes.includes(shareCode),
    );

    useEffect(() => {
        useSeenStore.setState(({ celebratedShareCodes }) => ({
            celebratedShareCodes: [...new Set([...celebratedShareCodes, shareCode])],
        }));
    }, [shareCode]);

    if (!isPlaying || isMotionReduced) return null;
    return (
        <View testID="confetti" style={[StyleSheet.absoluteFill, styles.overlay]}>
            <ConfettiCannon
                count={90}
                origin={{ x: width / 2, y: -20 }}
                colors={CONFETTI_COLORS}
                fadeOut
                onAnimationEnd={() => setIsPlaying(false)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: { overflow: 'hidden', pointerEvents: 'none' },
});
