import { updatePreferences } from '../../backend/data';
import describeError from '../../backend/describeError';
import { useProfileStore } from './persistence/persistedStores';
import { showToast } from './toastStore';

/** Sends the preferences saved on this device. The profile listener undoes a refused change. */
export async function sendUnsentPreferences() {
    const { profile, unsentPreferences } = useProfileStore.getState();
    if (!unsentPreferences) return;

    await updatePreferences(profile.id, unsentPreferences).catch((error) => {
        showToast({ title: 'That setting wasn’t saved', message: describeError(error) });
    });
    const hasNewerChange = useProfileStore.getState().unsentPreferences !== unsentPreferences;
    if (!hasNewerChange) useProfileStore.setState({ unsentPreferences: null });
}

/** Applies `preferences` at once, and keeps them until sent: Firestore's queue is memory-only. */
export default function savePreferences(preferences) {
    useProfileStore.setState(({ profile, unsentPreferences }) => ({
        profile: { ...profile, ...preferences },
        unsentPreferences: { ...unsentPreferences, ...preferences },
    }));
    sendUnsentPreferences();
}
