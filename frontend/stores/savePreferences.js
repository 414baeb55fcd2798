import { updatePreferences } from '../../backend/data';
import describeError from '../../backend/describeError';
import { useProfileStore } from './persistence/persistedStores';
import { showToast } from './toastStore';

/** Applies `preferences` at once and sends them. The profile listener undoes a refused change. */
export default function savePreferences(preferences) {
    const { profile } = useProfileStore.getState();
    useProfileStore.setState({ profile: { ...profile, ...preferences } });
    updatePreferences(profile.id, preferences).catch((error) => {
        showToast({ title: 'That setting wasn’t saved', message: describeError(error) });
    });
}
