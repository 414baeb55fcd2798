import { useNavigation } from '@react-navigation/native';
import { createSoloAttempt, GET_SET_MS } from '../../domain/clock/attemptTransitions';
import { canFinishByDeadline, formatTimeLeft } from '../../domain/duels/deadline';
import formatDurationWithUnits from '../../domain/time/formatDurationWithUnits';
import { prepareSounds } from '../platform/sounds';
import { findRunningAttempt, saveAttempt } from '../stores/attemptStore';
import { requestConfirmation } from '../stores/dialogStore';
import { getServerNow, getSteadyNow } from '../stores/timeSource';

async function confirmSecondClock(duel) {
    const runningAttempt = findRunningAttempt();
    if (!runningAttempt || runningAttempt.shareCode === duel.shareCode) return true;
    return requestConfirmation({
        title: 'Another clock is running',
        message: `Your attempt at ${runningAttempt.workout.title} keeps running if you start this one.`,
        confirmLabel: 'Start anyway',
    });
}

async function confirmLateStart(duel) {
    const now = getServerNow();
    if (canFinishByDeadline(duel, now + GET_SET_MS)) return true;
    return requestConfirmation({
        title: 'The deadline is close',
        message: `This duel closes in ${formatTimeLeft(duel.deadline, now)}, and the clock runs for up to ${formatDurationWithUnits(duel.workout.durationSec)}. A late score isn’t ranked.`,
        confirmLabel: 'Start anyway',
    });
}

export default function useStartSoloAttempt(duel) {
    const navigation = useNavigation();
    return async () => {
        prepareSounds();
        if (!(await confirmSecondClock(duel)) || !(await confirmLateStart(duel))) return;
        saveAttempt(createSoloAttempt(duel, getSteadyNow()));
        navigation.navigate('Timer', { shareCode: duel.shareCode });
    };
}
