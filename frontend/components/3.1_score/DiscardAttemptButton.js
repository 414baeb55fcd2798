import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import confirmDiscard from '../../hooks/clock/confirmDiscard';
import { removeAttempt } from '../../stores/attemptStore';
import IconButton from '../common/IconButton';

export default function DiscardAttemptButton({ shareCode }) {
    const navigation = useNavigation();

    async function discardAttempt() {
        if (!(await confirmDiscard())) return;
        navigation.goBack();
        removeAttempt(shareCode);
    }

    return <IconButton icon={Trash} label="Discard this attempt" onPress={discardAttempt} />;
}
