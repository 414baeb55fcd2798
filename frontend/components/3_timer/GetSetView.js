import { Pressable, StyleSheet } from 'react-native';
import { COUNTDOWN_SEC } from '../../../domain/clock/attemptTransitions';
import { describeLine } from '../../../domain/workouts/describeWorkout';
import getRoundLines from '../../../domain/workouts/getRoundLines';
import useDisplayedSec from '../../hooks/clock/useDisplayedSec';
import { useProfile } from '../../stores/sessionStore';
import ClockText from './ClockText';
import CountdownDigit from './CountdownDigit';

export default function GetSetView({ attempt, controls, area }) {
    const { loadUnit } = useProfile();
    const remainingSec = Math.max(-useDisplayedSec(attempt), 1);
    const isCountingDown = remainingSec <= COUNTDOWN_SEC;
    const canSkip = attempt.mode === 'solo' && !isCountingDown;
    const [firstLine] = getRoundLines(attempt.workout, 0);
    const fullSize = Math.min(area.height * 0.72, area.width);

    return (
        <Pressable
            role="button"
            aria-label={`Starting in ${remainingSec}${canSkip ? '. Skip to 3' : ''}`}
            onPress={controls.pressTarget}
            style={[styles.view, area.padding]}
        >
            <ClockText size={18 * area.scale} color="clockFigure">
                {canSkip ? 'Get set · tap to skip' : 'Get set'}
            </ClockText>
            <CountdownDigit
                remainingSec={remainingSec}
                size={isCountingDown ? fullSize : fullSize * 0.55}
            />
            {firstLine && (
                <ClockText
                    size={19 * area.scale}
                    align="center"
                >{`First up: ${describeLine(attempt.workout, firstLine, loadUnit)}`}</ClockText>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    view: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
});
