import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { createLiveAttempt } from '../../../domain/clock/attemptTransitions';
import { switchToDuelScreen } from '../../navigation/duelNavigation';
import { saveAttempt } from '../../stores/attemptStore';
import { requestConfirmation } from '../../stores/dialogStore';

export const REPLACED_ATTEMPT_WARNING =
    'Racing discards your earlier attempt, which has no score yet.';

/**
 * Moves the athlete from the lobby to the clock once the session has a start time. One who
 * waited in the lobby has already seen REPLACED_ATTEMPT_WARNING, and is not asked again.
 */
export default function useLiveStart({ duel, session, profileId, attempt }) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const [hasWaited, setHasWaited] = useState(false);
    if (session.isWaiting && !hasWaited) setHasWaited(true);
    const isDone = session.presence?.some(
        (member) => member.profileId === profileId && member.done,
    );
    const shouldStart =
        isFocused && session.hasStarted && session.serverOffsetMs !== null && isDone === false;

    const enterRace = useEffectEvent(async () => {
        const isAlreadyRacing = attempt?.sessionId === duel.liveSessionId;
        if (attempt && !isAlreadyRacing && !hasWaited) {
            const isConfirmed = await requestConfirmation({
                title: 'The race has started',
                message: REPLACED_ATTEMPT_WARNING,
                confirmLabel: 'Join the race',
            });
            if (!isConfirmed) return navigation.goBack();
        }
        if (!isAlreadyRacing) saveAttempt(createLiveAttempt(duel, session.serverOffsetMs));
        return switchToDuelScreen('Timer', duel.shareCode);
    });

    useEffect(() => {
        if (shouldStart) enterRace();
    }, [shouldStart]);
}
