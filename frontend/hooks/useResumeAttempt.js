import { useNavigation } from '@react-navigation/native';
import { getPhase } from '../../domain/clock/attemptState';
import useAttemptValue from './useAttemptValue';

/** Returns the label and handler of the button that leads back to `attempt`. */
export default function useResumeAttempt(attempt) {
    const navigation = useNavigation();
    const phase = useAttemptValue(attempt, getPhase);
    const hasEnded = phase === 'ended';
    return {
        phase,
        label: hasEnded ? 'Log your score' : 'Back to the clock',
        resumeAttempt: () =>
            navigation.navigate(
                hasEnded ? 'ScoreEntry' : 'Timer',
                {
                    shareCode: attempt.shareCode,
                },
                { pop: true },
            ),
    };
}
