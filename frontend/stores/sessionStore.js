import { create } from 'zustand';
import signOut from '../../backend/auth/signOut';
import watchProfileId from '../../backend/auth/watchProfileId';
import { isProfileDeleted, watchProfile } from '../../backend/data';
import { closeDialog } from './dialogStore';
import { clearExpiredPendingJoin } from './pendingJoin';
import {
    eraseAccountStores,
    loadAccountStores,
    loadDeviceStores,
    useDeviceStore,
    useProfileStore,
} from './persistence/persistedStores';
import { dismissAllToasts, showToast } from './toastStore';
import { setTypedEmail } from './typedEmailStore';

/** `status` is 'restoring', 'signedOut', 'loadingProfile', 'needsName' or 'ready'. */
export const useSessionStore = create(() => ({
    status: 'restoring',
    profileId: undefined,
    isOffline: false,
    pushToken: null,
}));

export const useSessionStatus = () => useSessionStore((state) => state.status);

/** Returns the signed-in athlete's profile, or null. */
export function useProfile() {
    const profile = useProfileStore((state) => state.profile);
    return useSessionStatus() === 'ready' ? profile : null;
}

/** Guards the result of a request against a sign-out during it. */
export const isCurrentAccount = (profileId) => useSessionStore.getState().profileId === profileId;

let stopWatchingProfile;

async function eraseDeletedAccount(profileId) {
    await signOut();
    await switchAccount(null);
    await eraseAccountStores(profileId);
    showToast({ title: 'Your account has been deleted' });
}

// A listener also reports a document as missing when an update to it is acknowledged before its
// first snapshot, and that must not erase the device's data.
async function eraseIfDeleted(profileId) {
    const isDeleted = await isProfileDeleted(profileId).catch(() => false);
    if (isDeleted && isCurrentAccount(profileId)) await eraseDeletedAccount(profileId);
}

function applyProfileUpdate(profileId, { data: profile, isOffline, isDenied = false }) {
    // A denied read says nothing about the profile, and must not erase the device's data.
    useSessionStore.setState({ isOffline: isOffline || isDenied });
    if (isOffline || isDenied) return;

    const hadProfile = useProfileStore.getState().profile !== null;
    if (profile?.deleting) eraseDeletedAccount(profileId);
    else if (!profile && hadProfile) eraseIfDeleted(profileId);
    else {
        useProfileStore.setState({ profile });
        useSessionStore.setState({ status: profile ? 'ready' : 'needsName' });
    }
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
        setTypedEmail('');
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
    clearExpiredPendingJoin();
    // Auth reports a saved sign-in only after a server check, which takes up to 60 s on a weak signal.
    const { lastProfileId } = useDeviceStore.getState();
    if (lastProfileId) await switchAccount(lastProfileId);
}

/** Follows the sign-in state until the returned function is called. */
export function watchSession() {
    const subscription = restoreLastAccount().then(() => watchProfileId(switchAccount));
    return () => subscription.then((unsubscribe) => unsubscribe());
}
