import { useNavigation } from '@react-navigation/native';
import { deleteDuel } from '../../backend/data';
import { removeAttempt } from '../stores/attemptStore';
import { requestConfirmation, showDialog } from '../stores/dialogStore';
import { removeCachedDuel } from '../stores/duelCacheStore';
import { removeOutboxEntry } from '../stores/outboxStore';
import { showToast } from '../stores/toastStore';
import useAsyncAction from './useAsyncAction';
import useOpenInEditor from './useOpenInEditor';

const COPY_CHOICE = { value: 'copy', label: 'Use this workout again', tone: 'tonal' };
const DELETE_CHOICE = { value: 'delete', label: 'Delete duel', tone: 'danger' };

export default function useDuelMenu(duel, { canDelete }) {
    const navigation = useNavigation();
    const openInEditor = useOpenInEditor();

    async function confirmAndDelete() {
        const isConfirmed = await requestConfirmation({
            title: 'Delete this duel?',
            message:
                'Its link stops working, and everyone’s scores go with it. This can’t be undone.',
            confirmLabel: 'Delete for everyone',
            tone: 'danger',
        });
        if (!isConfirmed) return;

        await deleteDuel(duel.shareCode);
        removeAttempt(duel.shareCode);
        removeOutboxEntry(duel.shareCode);
        navigation.popTo('Root');
        removeCachedDuel(duel.shareCode);
        showToast({ title: 'Duel deleted' });
    }

    return useAsyncAction(async () => {
        const choice = await showDialog({
            title: duel.workout.title,
            choices: canDelete ? [COPY_CHOICE, DELETE_CHOICE] : [COPY_CHOICE],
        });
        if (choice === 'copy') await openInEditor(duel.workout);
        if (choice === 'delete') await confirmAndDelete();
    });
}
