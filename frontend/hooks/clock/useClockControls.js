import { useIsFocused } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import * as transitions from '../../../domain/clock/attemptTransitions';
import { prepareSounds } from '../../platform/sounds';
import useSpaceKey from '../../platform/useSpaceKey';
import { applyTransition } from '../../stores/attemptStore';
import { useDialogStore } from '../../stores/dialogStore';

/** Returns the handlers for the clock's controls, and binds Space to its main target. */
export default function useClockControls(shareCode, phase) {
    const createHandler = (transition) => () => {
        prepareSounds();
        if (applyTransition(shareCode, transition)) impactAsync(ImpactFeedbackStyle.Heavy);
    };
    const controls = {
        pressTarget: createHandler(
            phase === 'getSet' ? transitions.skipToCountdown : transitions.countRound,
        ),
        togglePause: createHandler(
            phase === 'paused' ? transitions.resumeAttempt : transitions.pauseAttempt,
        ),
        undoRound: createHandler(transitions.undoRound),
        finishAttempt: createHandler(transitions.finishAttempt),
    };

    const isFocused = useIsFocused();
    const isDialogOpen = useDialogStore((state) => state.dialog !== null);
    useSpaceKey(isFocused && !isDialogOpen, controls.pressTarget);
    return controls;
}
