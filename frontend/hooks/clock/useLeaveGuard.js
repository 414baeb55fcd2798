import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { stopAttemptEarly } from '../../../domain/clock/attemptTransitions';
import { applyTransition, removeAttempt } from '../../stores/attemptStore';
import { showDialog } from '../../stores/dialogStore';
import confirmDiscard from './confirmDiscard';

const STOP_CHOICE = { value: 'stop', label: 'Stop and log my score', tone: 'primary' };
const LEAVE_CHOICES = [
    { value: 'leave', label: 'Leave it running', tone: 'tonal' },
    { value: 'discard', label: 'Discard this attempt', tone: 'danger' },
];

/** Asks before any navigation removes the clock. The attempt keeps running behind the question. */
export default function useLeaveGuard(shareCode, phase) {
    const navigation = useNavigation();
    usePreventRemove(phase !== 'ended', async ({ data }) => {
        const choice = await showDialog({
            title: 'Leave the clock?',
            choices: phase === 'getSet' ? LEAVE_CHOICES : [STOP_CHOICE, ...LEAVE_CHOICES],
            cancelLabel: 'Stay on the clock',
        });
        if (choice === 'discard' && phase !== 'getSet' && !(await confirmDiscard())) return;
        if (choice === 'stop') applyTransition(shareCode, stopAttemptEarly);
        if (choice === 'leave' || choice === 'discard') navigation.dispatch(data.action);
        if (choice === 'discard') removeAttempt(shareCode);
    });
}
