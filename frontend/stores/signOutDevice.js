import signOut from '../../backend/auth/signOut';
import { clearPushToken } from '../../backend/data';
import { useProfileStore } from './persistence/persistedStores';
import { useSessionStore } from './sessionStore';

const UNREGISTER_TIMEOUT_MS = 2000;

/** Stops this device's notifications if the server answers in time, and signs out in any case. */
export default async function signOutDevice() {
    const { profileId, pushToken } = useSessionStore.getState();
    if (pushToken) {
        await new Promise((resolve) => {
            setTimeout(resolve, UNREGISTER_TIMEOUT_MS);
            clearPushToken(profileId, pushToken).then(resolve, resolve);
        });
        // The next sign-in saves its token only if it differs from the saved profile's.
        useProfileStore.setState(({ profile }) => ({
            profile: profile && { ...profile, pushToken: null },
        }));
    }
    await signOut();
}
