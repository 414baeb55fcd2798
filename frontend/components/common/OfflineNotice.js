import WifiOff from 'lucide-react-native/icons/wifi-off';
import { retryConnection } from '../../stores/networkStore';
import Notice from './Notice';

export default function OfflineNotice({ message }) {
    return (
        <Notice
            tone="warning"
            icon={WifiOff}
            message={message}
            actions={[{ label: 'Try again', onPress: retryConnection }]}
        />
    );
}
