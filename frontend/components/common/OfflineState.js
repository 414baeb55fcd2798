import WifiOff from 'lucide-react-native/icons/wifi-off';
import { reconnect } from '../../../backend/data';
import StateMessage from './StateMessage';

export default function OfflineState({ message }) {
    return (
        <StateMessage
            icon={WifiOff}
            title="No connection"
            message={message}
            action={{ label: 'Try again', onPress: reconnect }}
        />
    );
}
