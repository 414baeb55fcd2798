import DoorClosed from 'lucide-react-native/icons/door-closed';
import { switchToDuelScreen } from '../../navigation/duelNavigation';
import StateMessage from '../common/StateMessage';

function describeReason({ hostName }, { status, isHostTimedOut }, wasWaiting) {
    if (status !== 'open') return 'The duel has ended.';
    if (isHostTimedOut) {
        return `${hostName} lost connection before the start. You can still go solo.`;
    }
    if (wasWaiting) return `${hostName} left before the start. You can still go solo.`;
    return 'The live session is over. You can still go solo.';
}

export default function LobbyClosed({ duel, session, wasWaiting }) {
    const action = {
        label: 'Back to the duel',
        onPress: () => switchToDuelScreen('Duel', duel.shareCode),
    };
    return (
        <StateMessage
            icon={DoorClosed}
            title="The lobby has closed"
            message={describeReason(duel, session, wasWaiting)}
            action={action}
        />
    );
}
