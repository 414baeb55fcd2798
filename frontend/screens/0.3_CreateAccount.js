import { useState } from 'react';
import { useForm } from 'react-hook-form';
import signUp from '../../backend/auth/signUp';
import claimDisplayName from '../../backend/profiles/claimDisplayName';
import { MIN_PASSWORD_LENGTH, validateNewPassword } from '../../domain/profiles/credentials';
import DisplayNameField from '../components/0_welcome/DisplayNameField';
import EmailField from '../components/0_welcome/EmailField';
import FooterLink from '../components/0_welcome/FooterLink';
import PasswordField from '../components/0_welcome/PasswordField';
import SignInAccessorySlot from '../components/0_welcome/SignInAccessorySlot';
import Button from '../components/common/Button';
import FormScreen from '../components/common/FormScreen';
import useAsyncAction from '../hooks/useAsyncAction';
import { useDeviceStore } from '../stores/persistence/persistedStores';
import { useSessionStatus } from '../stores/sessionStore';
import { getTypedEmail } from '../stores/typedEmailStore';
import ChooseName from './0.2_ChooseName';

const PASSWORD_RULES = { validate: (text) => validateNewPassword(text) ?? true };

export default function CreateAccount({ navigation }) {
    const { control, handleSubmit, reset, setFocus } = useForm({
        defaultValues: { displayName: '', email: getTypedEmail(), password: '' },
    });
    const [nameRefusal, setNameRefusal] = useState();
    const { run, isBusy, errorMessage } = useAsyncAction(
        async ({ displayName, ...credentials }) => {
            await signUp(credentials);
            setNameRefusal(await claimDisplayName(displayName));
            reset();
        },
    );
    const isJoining = useDeviceStore((state) => state.pendingJoinCode !== null);
    const sessionStatus = useSessionStatus();
    if (sessionStatus !== 'signedOut' && !isBusy) {
        return <ChooseName initialRefusal={nameRefusal} />;
    }

    const submitForm = handleSubmit(run);
    return (
        <FormScreen
            title="Create account"
            headline="Get on the board"
            summary={
                isJoining
                    ? 'Three fields, and you’re in the duel.'
                    : 'Three fields, and you can start a duel.'
            }
            errorMessage={errorMessage}
            actions={
                <Button
                    label={isJoining ? 'Create account and join' : 'Create account'}
                    isBusy={isBusy}
                    onPress={submitForm}
                />
            }
        >
            <DisplayNameField
                control={control}
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('email')}
            />
            <EmailField
                control={control}
                hint="Only for signing in. Nobody else sees it."
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('password')}
            />
            <PasswordField
                control={control}
                rules={PASSWORD_RULES}
                hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
                autoComplete="new-password"
                onSubmitEditing={submitForm}
            />
            <FooterLink
                prompt="Already have an account?"
                label="Sign in"
                onPress={() => navigation.replace('SignIn')}
            />
            <SignInAccessorySlot />
        </FormScreen>
    );
}
