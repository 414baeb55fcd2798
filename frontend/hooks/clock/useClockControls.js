import { useIsFocused } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef } from 'react';
import * as transitions from '../../../domain/clock/attemptTransitions';
import { prepareSounds } from '../../platform/sounds';
import useSpaceKey from '../../platform/useSpaceKey';
import { applyTransition } from '../../stores/attemptStore';
import { useDialogStore } from '../../stores/dialogStore';
import { getSteadyNow } from '../../stores/timeSource';

const DOUBLE_TAP_MS = 300;

function useTransitionHandler(shareCode, transition) {
    const lastTapAt = useRef(0);
    return () => {
        const now = getSteadyNow();
        if (now - lastTapAt.current < DOUBLE_TAP_MS) return;
        lastTapAt.current = now;
        prepareSounds();
        if (applyTransition(shareCode, transition)) impactAsync(ImpactFeedbackStyle.Heavy);
    };
}

/** Returns the handlers for the clock's controls, and binds Space to its main target. */
export default function useClockControls(shareCode, phase) {
    const onTarget = phase === 'getSet' ? transitions.skipToCountdown : transitions.countRound;
    const onPause = phase === 'paused' ? transitions.resumeAttempt : transitions.pauseAttempt;
    const controls = {
        pressTarget: useTransitionHandler(shareCode, onTarget),
        togglePause: useTransitionHandler(shareCode, onPause),
        undoRound: useTransitionHandler(shareCode, transitions.undoRound),
        finishAttempt: useTransitionHandler(shareCode, transitions.finishAttempt),
    };

    const isFocused = useIsFocused();
    const isDialogOpen = useDialogStore((state) => state.dialog !== null);
    useSpaceKey(isFocused && !isDialogOpen, controls.pressTarget);
    return controls;
}
