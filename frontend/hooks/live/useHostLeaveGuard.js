import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { closeLobby } from '../../../backend/data';
import describeError from '../../../backend/describeError';
import { requestConfirmation } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';

/** While `isHosting`, leaving the screen asks first and then closes the lobby. */
export default function useHostLeaveGuard(shareCode, isHosting) {
    const navigation = useNavigation();
    usePreventRemove(isHosting, async ({ data }) => {
        const isConfirmed = await requestConfirmation({
            title: 'Close the lobby?',
            message: 'If you leave, it closes for everyone. The duel stays open.',
            confirmLabel: 'Close lobby',
            tone: 'danger',
            cancelLabel: 'Stay',
        });
        if (!isConfirmed) return;
        navigation.dispatch(data.action);
        closeLobby(shareCode).catch((error) => {
            showToast({
                title: 'The lobby will close within a minute',
                message: describeError(error),
            });
        });
    });
}
