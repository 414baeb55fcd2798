import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import signOut from '../../backend/auth/signOut';
import claimDisplayName from '../../backend/profiles/claimDisplayName';
import DisplayNameField from '../components/0_welcome/DisplayNameField';
import FooterLink from '../components/0_welcome/FooterLink';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import FormScreen from '../components/common/FormScreen';
import LoadingState from '../components/common/LoadingState';
import Notice from '../components/common/Notice';
import OfflineState from '../components/common/OfflineState';
import Screen from '../components/common/Screen';
import useAsyncAction from '../hooks/useAsyncAction';
import { useSessionStore } from '../stores/sessionStore';

const LOADING_TIMEOUT_MS = 10000;

const signOutLink = <FooterLink prompt="Not you?" label="Sign out" onPress={signOut} />;

function ProfileLoading() {
    const isOffline = useSessionStore((state) => state.isOffline);
    const [hasTimedOut, setHasTimedOut] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setHasTimedOut(true), LOADING_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, []);

    if (!isOffline && !hasTimedOut) return <LoadingState label="Signing you in…" />;
    return (
        <Screen>
            <OfflineState message="Your profile will load as soon as you’re back online." />
            <ActionBar>{signOutLink}</ActionBar>
        </Screen>
    );
}

/**
 * Shown while an account has no loaded profile. `initialRefusal` is the outcome of a claim made at
 * sign-up: undefined for none, null for success.
 */
export default function ChooseName({ initialRefusal }) {
    const status = useSessionStore((state) => state.status);
    const [refusal, setRefusal] = useState(initialRefusal);
    const { control, handleSubmit } = useForm({
        defaultValues: { displayName: initialRefusal?.displayName ?? '' },
    });
    const { run, isBusy } = useAsyncAction(async ({ displayName }) =>
        setRefusal(await claimDisplayName(displayName)),
    );

    const needsName = refusal === undefined ? status === 'needsName' : refusal !== null;
    if (!needsName) return <ProfileLoading />;

    const submitForm = handleSubmit(run);
    return (
        <FormScreen
            headline="Pick your name"
            summary="One last step before your first duel."
            actions={<Button label="Continue" isBusy={isBusy} onPress={submitForm} />}
        >
            <DisplayNameField control={control} enterKeyHint="go" onSubmitEditing={submitForm} />
            <Notice tone="danger" message={refusal?.message} />
            {refusal?.suggestion && (
                <Button
                    label={`Use ${refusal.suggestion}`}
                    tone="tonal"
                    onPress={() => run({ displayName: refusal.suggestion })}
                />
            )}
            {signOutLink}
        </FormScreen>
    );
}
