import Bounceable from '@freakycoder/react-native-bounceable';
import { useContext, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ReducedMotionContext from '../../theme/ReducedMotionContext';

/** The base of every control: it shrinks on press, or dims under reduced motion. */
export default function Touchable({ role = 'button', style, onPressOut, ...pressableProps }) {
    const isMotionReduced = useContext(ReducedMotionContext);
    const [isDimmed, setIsDimmed] = useState(false);

    function handlePressOut() {
        setIsDimmed(false);
        onPressOut?.();
    }

    return (
        <Bounceable
            role={role}
            bounceEffectIn={isMotionReduced ? 1 : 0.96}
            bounceVelocityIn={0}
            bounceVelocityOut={0}
            useNativeDriver={Platform.OS !== 'web'}
            onPressIn={() => setIsDimmed(isMotionReduced)}
            onPressOut={handlePressOut}
            style={[style, isDimmed && styles.dimmed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    dimmed: { opacity: 0.7 },
});
