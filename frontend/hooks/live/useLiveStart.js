import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { createLiveAttempt } from '../../../domain/clock/attemptTransitions';
import { saveAttempt, useAttempt } from '../../stores/attemptStore';
import { requestConfirmation } from '../../stores/dialogStore';

/** Moves the athlete from the lobby to the clock once the session has a start time. */
export default function useLiveStart({ duel, session, profileId }) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const attempt = useAttempt(duel.shareCode);
    const isDone = session.presence?.some(
        (member) => member.profileId === profileId && member.done,
    );
    const shouldStart =
        isFocused && session.hasStarted && session.serverOffsetMs !== null && isDone === false;

    const enterRace = useEffectEvent(async () => {
        const isAlreadyRacing = attempt?.sessionId === duel.liveSessionId;
        if (attempt && !isAlreadyRacing) {
            const isConfirmed = await requestConfirmation({
                title: 'The race is starting',
                message: 'Joining it discards your earlier attempt, which has no score yet.',
                confirmLabel: 'Join the race',
            });
            if (!isConfirmed) return navigation.goBack();
        }
        if (!isAlreadyRacing) saveAttempt(createLiveAttempt(duel, session.serverOffsetMs));
        return navigation.replace('Timer', { shareCode: duel.shareCode });
    });

    useEffect(() => {
        if (shouldStart) enterRace();
    }, [shouldStart]);
}
