import { ActivityIndicator } from 'react-native';
import { deleteAccount } from '../../../backend/callables';
import useAsyncAction from '../../hooks/useAsyncAction';
import { requestConfirmation } from '../../stores/dialogStore';
import { getPendingEntries } from '../../stores/outboxStore';
import signOutDevice from '../../stores/signOutDevice';
import { colors } from '../../theme/tokens';
import Notice from '../common/Notice';
import SettingRow from '../common/SettingRow';

const PENDING_SCORE_WARNING = {
    title: 'A score is still pending',
    message:
        'It stays on this device and goes out when you next sign in here. That may be too late for its duel.',
    confirmLabel: 'Sign out anyway',
    tone: 'danger',
};
const DELETION_WARNING = {
    title: 'Delete your account?',
    message:
        'This removes your sign-in, name, scores, notes, badges and history, and every duel you host, for everyone in it. It can’t be undone.',
    confirmLabel: 'Delete everything',
    tone: 'danger',
};

async function confirmAndSignOut() {
    const hasPendingScore = getPendingEntries().length > 0;
    if (!hasPendingScore || (await requestConfirmation(PENDING_SCORE_WARNING))) {
        await signOutDevice();
    }
}

export default function AccountActions() {
    // The session store signs out when the server marks the profile as being deleted.
    const deletion = useAsyncAction(deleteAccount);

    async function confirmAndDelete() {
        if (await requestConfirmation(DELETION_WARNING)) deletion.run();
    }

    return (
        <>
            <SettingRow label="Sign out" onPress={confirmAndSignOut} />
            <Notice tone="danger" message={deletion.errorMessage} />
            <SettingRow label="Delete account" color="danger" isLast onPress={confirmAndDelete}>
                {deletion.isBusy && <ActivityIndicator color={colors.danger} aria-hidden />}
            </SettingRow>
        </>
    );
}
