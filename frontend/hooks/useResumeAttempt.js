import { getPhase } from '../../domain/clock/attemptState';
import { openDuelScreen } from '../navigation/duelNavigation';
import useAttemptValue from './useAttemptValue';

/** Returns the label and handler of the button that leads back to `attempt`. */
export default function useResumeAttempt(attempt) {
    const phase = useAttemptValue(attempt, getPhase);
    const hasEnded = phase === 'ended';
    return {
        phase,
        label: hasEnded ? 'Log your score' : 'Back to the clock',
        resumeAttempt: () => openDuelScreen(hasEnded ? 'ScoreEntry' : 'Timer', attempt.shareCode),
    };
}
