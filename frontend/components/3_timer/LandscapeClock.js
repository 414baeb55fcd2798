import { Pressable, View } from 'react-native';
import { FOR_TIME } from '../../../domain/workouts/constants';
import { describeLine } from '../../../domain/workouts/describeWorkout';
import useRoundSummary from '../../hooks/clock/useRoundSummary';
import { useProfile } from '../../stores/sessionStore';
import layout from '../../theme/layout';
import ClockButtons from './ClockButtons';
import ClockFace from './ClockFace';
import ClockText from './ClockText';
import PaceLabel from './PaceLabel';

// The area that one wrapped character needs, as a multiple of the font size squared.
const CHARACTER_AREA = 0.8;
const PACE_HEIGHT = 22;
const COUNTER_WIDTH = 110;

/** Sizes the footer so that `text` fits beside the buttons, growing it before shrinking the type. */
function measureFooter(text, { width, height, scale }, buttonsWidth) {
    const textWidth = Math.max(width - buttonsWidth - COUNTER_WIDTH * scale, 120);
    const textArea = text.length * CHARACTER_AREA;
    const preferredHeight = (textArea * (16 * scale) ** 2) / textWidth;
    const textHeight = Math.min(Math.max(preferredHeight, 48 * scale), height * 0.42);
    return {
        footerHeight: textHeight + PACE_HEIGHT * scale,
        fontSize: Math.min(19 * scale, Math.sqrt((textWidth * textHeight) / textArea)),
    };
}

/** The wall clock: the whole face is the round target. */
export default function LandscapeClock({ attempt, isPaused, controls, area }) {
    const { loadUnit } = useProfile();
    const { figure, prompt, lines, pace, lastRoundLabel } = useRoundSummary(attempt);
    const { scale } = area;
    const movements = lines
        .map((line) => describeLine(attempt.workout, line, loadUnit))
        .join(' · ')
        // Keeps a number on the same line as its unit or movement.
        .replace(/(\d) /g, '$1\u00a0');
    const hasDone = attempt.workout.format === FOR_TIME;
    const buttonsWidth = hasDone ? Math.max(area.width * 0.34, 210 * scale) : 124 * scale;
    const { footerHeight, fontSize } = measureFooter(movements, area, buttonsWidth);

    return (
        <View style={[layout.fill, area.padding]}>
            <Pressable
                testID="round-target"
                role="button"
                accessibilityHint={prompt}
                onPress={controls.pressTarget}
            >
                <ClockFace
                    attempt={attempt}
                    isPaused={isPaused}
                    width={area.width}
                    height={area.height - footerHeight}
                />
            </Pressable>
            <View style={[layout.row, { height: footerHeight, gap: 14 * scale }]}>
                <ClockText variant="figure" size={44 * scale} color="clockFigure">
                    {figure}
                </ClockText>
                <View style={layout.fill}>
                    <ClockText size={fontSize}>{movements}</ClockText>
                    {pace && !isPaused ? (
                        <PaceLabel pace={pace} size={17 * scale} />
                    ) : (
                        <ClockText
                            variant="caption"
                            size={14 * scale}
                            color="clockSecondary"
                            numberOfLines={1}
                        >
                            {isPaused
                                ? 'Paused'
                                : (lastRoundLabel ?? 'Tap the clock after each round')}
                        </ClockText>
                    )}
                </View>
                <ClockButtons
                    attempt={attempt}
                    isPaused={isPaused}
                    controls={controls}
                    scale={scale}
                    isCompact
                    style={hasDone && { width: buttonsWidth }}
                />
            </View>
        </View>
    );
}
