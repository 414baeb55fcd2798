import WifiOff from 'lucide-react-native/icons/wifi-off';
import { retryConnection } from '../../stores/networkStore';
import StateMessage from './StateMessage';

export default function OfflineState({ message }) {
    return (
        <StateMessage
            icon={WifiOff}
            title="No connection"
            message={message}
            action={{ label: 'Try again', onPress: retryConnection }}
        />
    );
}
