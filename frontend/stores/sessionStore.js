import { create } from 'zustand';
import signOut from '../../backend/auth/signOut';
import watchProfileId from '../../backend/auth/watchProfileId';
import { watchProfile } from '../../backend/data';
import { closeDialog } from './dialogStore';
import {
    eraseAccountStores,
    loadAccountStores,
    loadDeviceStores,
    useDeviceStore,
    useProfileStore,
} from './persistence/persistedStores';
import { dismissAllToasts, showToast } from './toastStore';

/** `status` is 'restoring', 'signedOut', 'loadingProfile', 'needsName' or 'ready'. */
export const useSessionStore = create(() => ({
    status: 'restoring',
    profileId: undefined,
    isOffline: false,
}));

export const useSessionStatus = () => useSessionStore((state) => state.status);

/** Returns the signed-in athlete's profile, or null. */
export function useProfile() {
    const profile = useProfileStore((state) => state.profile);
    return useSessionStatus() === 'ready' ? profile : null;
}

let stopWatchingProfile;

async function forgetDeletedAccount(profileId) {
    await signOut();
    await switchAccount(null);
    await eraseAccountStores(profileId);
    showToast({ title: 'Your account has been deleted' });
}

function applyProfileUpdate(profileId, { data: profile, isOffline }) {
    useSessionStore.setState({ isOffline });
    if (isOffline) return;

    const hadProfile = useProfileStore.getState().profile !== null;
    if (profile ? profile.deleting : hadProfile) {
        forgetDeletedAccount(profileId);
        return;
    }
    useProfileStore.setState({ profile });
    useSessionStore.setState({ status: profile ? 'ready' : 'needsName' });
}

async function switchAccount(profileId) {
    const previous = useSessionStore.getState();
    if (previous.profileId === profileId) return;

    stopWatchingProfile?.();
    const statusWithoutProfile = profileId ? 'loadingProfile' : 'signedOut';
    useSessionStore.setState({ profileId, isOffline: false });
    if (previous.status !== 'restoring') {
        useSessionStore.setState({ status: statusWithoutProfile });
        closeDialog(null);
        dismissAllToasts();
    }
    useDeviceStore.setState({ lastProfileId: profileId });

    await loadAccountStores(profileId);
    if (useSessionStore.getState().profileId !== profileId) return;

    const hasSavedProfile = profileId !== null && useProfileStore.getState().profile !== null;
    useSessionStore.setState({ status: hasSavedProfile ? 'ready' : statusWithoutProfile });
    if (profileId) {
        stopWatchingProfile = watchProfile({ profileId }, (update) =>
            applyProfileUpdate(profileId, update),
        );
    }
}

async function restoreLastAccount() {
    await loadDeviceStores();
    // Auth reports a saved sign-in only after a server check, which takes up to 60 s on a weak signal.
    const { lastProfileId } = useDeviceStore.getState();
    if (lastProfileId) await switchAccount(lastProfileId);
}

/** Follows the sign-in state until the returned function is called. */
export function watchSession() {
    const subscription = restoreLastAccount().then(() => watchProfileId(switchAccount));
    return () => subscription.then((unsubscribe) => unsubscribe());
}
