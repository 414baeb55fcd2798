import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { FOR_TIME } from '../../../domain/workouts/constants';
import layout from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import Touchable from '../common/Touchable';
import ClockText from './ClockText';

export const CLOCK_BUTTON_HEIGHT = 58;

function ClockButton({ label, icon: Icon, isCompact, isPrimary, scale, disabled, onPress }) {
    const color = isPrimary ? 'text' : 'textInverse';
    const side = CLOCK_BUTTON_HEIGHT * scale;
    const shape = {
        height: side,
        borderRadius: radii.button * scale,
        backgroundColor: isPrimary ? colors.go : colors.clockControl,
    };
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={[
                layout.row,
                layout.centered,
                shape,
                isCompact ? { width: side } : layout.fill,
                disabled && styles.disabled,
            ]}
        >
            {Icon && <Icon size={20 * scale} color={colors[color]} />}
            {!isCompact && (
                <ClockText variant="button" size={16 * scale} color={color}>
                    {label}
                </ClockText>
            )}
        </Touchable>
    );
}

/** Undo, Pause and Done. The first two shrink to icons beside Done or when `isCompact`. */
export default function ClockButtons({
    attempt,
    isPaused,
    controls,
    scale,
    isCompact = false,
    style,
}) {
    const hasDone = attempt.workout.format === FOR_TIME;
    const secondary = { scale, isCompact: isCompact || hasDone };
    return (
        <View style={[layout.row, style]}>
            <ClockButton
                {...secondary}
                label="Undo"
                icon={Undo2}
                disabled={attempt.splitsMs.length === 0}
                onPress={controls.undoRound}
            />
            {attempt.mode === 'solo' && (
                <ClockButton
                    {...secondary}
                    label={isPaused ? 'Resume' : 'Pause'}
                    icon={isPaused ? Play : Pause}
                    isPrimary={isPaused}
                    onPress={controls.togglePause}
                />
            )}
            {hasDone && (
                <ClockButton
                    label="Done"
                    scale={scale}
                    isPrimary={!isPaused}
                    onPress={controls.finishAttempt}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    disabled: { opacity: 0.4 },
});
