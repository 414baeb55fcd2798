import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { createDuel } from '../../backend/callables';
import hashText from '../../domain/text/hashText';
import { selectDuelSettings } from '../stores/duelSettings';
import { useDraftStore } from '../stores/persistence/persistedStores';
import { isCurrentAccount, useProfile } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import useAsyncAction from './useAsyncAction';

/** Creates a duel from a workout and opens it. `draftKey` names the draft that this consumes. */
export default function useCreateDuel(draftKey) {
    const navigation = useNavigation();
    const profile = useProfile();
    return useAsyncAction(async (workout) => {
        useDraftStore.setState(({ requestNonce }) => ({ requestNonce: requestNonce ?? nanoid() }));
        const drafts = useDraftStore.getState();
        const request = { workout, ...selectDuelSettings(drafts, draftKey) };
        // A retry after a lost response has the same id, unless the request was edited in between.
        const requestId = hashText(drafts.requestNonce + JSON.stringify(request));

        const { shareCode } = await createDuel({ ...request, requestId });
        if (!isCurrentAccount(profile.id)) return;
        if (!navigation.isFocused()) {
            showToast({ title: 'Your duel is ready', message: workout.title });
            return;
        }
        navigation.reset({
            index: 1,
            routes: [{ name: 'Root' }, { name: 'Duel', params: { shareCode } }],
        });
        useDraftStore.setState({
            requestNonce: null,
            duelSettings: useDraftStore.getInitialState().duelSettings,
            [draftKey]: null,
        });
    });
}
