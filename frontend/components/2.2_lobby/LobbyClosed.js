import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import StateMessage from '../common/StateMessage';

function describeReason({ hostName }, { status, isHostLost }, wasWaiting) {
    if (status !== 'open') return 'The duel has ended.';
    if (isHostLost) return `${hostName} lost connection before the start. You can still go solo.`;
    if (wasWaiting) return `${hostName} left before the start. You can still go solo.`;
    return 'The live session is over. You can still go solo.';
}

export default function LobbyClosed({ duel, session, wasWaiting }) {
    const navigation = useNavigation();
    const action = {
        label: 'Back to the duel',
        onPress: () => navigation.popTo('Duel', { shareCode: duel.shareCode }),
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
