import { StyleSheet, View } from 'react-native';
import useRoundSummary from '../../hooks/clock/useRoundSummary';
import layout from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import Touchable from '../common/Touchable';
import ClockButtons, { CLOCK_BUTTON_HEIGHT } from './ClockButtons';
import ClockFace from './ClockFace';
import ClockText from './ClockText';
import PaceLabel from './PaceLabel';
import RoundLines, { MAX_ROW_HEIGHT } from './RoundLines';

const GAP = 10;
const MIN_TARGET_HEIGHT = 96;
const TALL_TARGET_HEIGHT = 170;

export default function PortraitClock({ attempt, isPaused, controls, area }) {
    const { figure, prompt, lines, pace, lastRoundLabel } = useRoundSummary(attempt);
    const { scale } = area;
    const faceHeight = Math.min(area.width * 0.44, area.height * 0.24);
    const flexibleHeight = area.height - faceHeight - CLOCK_BUTTON_HEIGHT * scale - 3 * GAP;
    const linesHeight = Math.min(
        lines.length * MAX_ROW_HEIGHT * scale,
        flexibleHeight - Math.max(MIN_TARGET_HEIGHT, flexibleHeight * 0.34),
    );
    const targetHeight = flexibleHeight - linesHeight;
    const isTallTarget = targetHeight >= TALL_TARGET_HEIGHT * scale;

    return (
        <View style={[styles.clock, area.padding]}>
            <ClockFace
                attempt={attempt}
                isPaused={isPaused}
                width={area.width}
                height={faceHeight}
            />
            <RoundLines
                workout={attempt.workout}
                lines={lines}
                width={area.width}
                height={linesHeight}
                scale={scale}
            />
            <Touchable
                testID="round-target"
                disabled={isPaused}
                onPress={controls.pressTarget}
                style={[styles.target, layout.centered, isTallTarget && styles.tallTarget]}
            >
                <ClockText
                    variant="figure"
                    size={Math.min(targetHeight * 0.36, area.width * 0.28)}
                    color="clockFigure"
                >
                    {figure}
                </ClockText>
                <ClockText size={15 * scale}>{isPaused ? 'Paused' : prompt}</ClockText>
                <PaceLabel pace={pace} size={(isTallTarget ? 20 : 16) * scale} />
                {isTallTarget && lastRoundLabel && (
                    <ClockText variant="caption" size={14 * scale} color="clockSecondary">
                        {lastRoundLabel}
                    </ClockText>
                )}
            </Touchable>
            <ClockButtons attempt={attempt} isPaused={isPaused} controls={controls} scale={scale} />
        </View>
    );
}

const styles = StyleSheet.create({
    clock: { flex: 1, gap: GAP },
    target: {
        flex: 1,
        paddingHorizontal: 10,
        borderRadius: radii.card,
        backgroundColor: colors.clockPanel,
    },
    tallTarget: { gap: 5 },
});
