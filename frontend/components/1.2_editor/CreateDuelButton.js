import Swords from 'lucide-react-native/icons/swords';
import { useIsOnline } from '../../stores/networkStore';
import Button from '../common/Button';

export default function CreateDuelButton({ isBusy, onPress }) {
    const isOnline = useIsOnline();
    return (
        <Button
            label={isOnline ? 'Create duel' : 'Go online to create the duel'}
            icon={Swords}
            disabled={!isOnline}
            isBusy={isBusy}
            onPress={onPress}
        />
    );
}
