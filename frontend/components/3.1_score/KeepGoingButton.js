import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import { getPhase } from '../../../domain/clock/attemptState';
import { undoStop } from '../../../domain/clock/attemptTransitions';
import useAttemptValue from '../../hooks/useAttemptValue';
import { switchToDuelScreen } from '../../navigation/duelNavigation';
import { saveAttempt } from '../../stores/attemptStore';
import Button from '../common/Button';

/** Takes back Done or an early stop, for as long as the clock would still be running. */
export default function KeepGoingButton({ attempt }) {
    const continuedAttempt = useMemo(() => undoStop(attempt), [attempt]);
    if (useAttemptValue(continuedAttempt, getPhase) === 'ended') return null;

    function continueAttempt() {
        saveAttempt(continuedAttempt);
        switchToDuelScreen('Timer', attempt.shareCode);
    }

    return <Button label="Keep going" tone="tonal" leadingIcon={Undo2} onPress={continueAttempt} />;
}
