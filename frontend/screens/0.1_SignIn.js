import { useForm } from 'react-hook-form';
import signIn from '../../backend/auth/signIn';
import EmailField from '../components/0_welcome/EmailField';
import FooterLink from '../components/0_welcome/FooterLink';
import PasswordField from '../components/0_welcome/PasswordField';
import SignInAccessorySlot from '../components/0_welcome/SignInAccessorySlot';
import Button from '../components/common/Button';
import FormScreen from '../components/common/FormScreen';
import TextButton from '../components/common/TextButton';
import useAsyncAction from '../hooks/useAsyncAction';
import { useSessionStatus } from '../stores/sessionStore';
import { getTypedEmail } from '../stores/typedEmailStore';
import ChooseName from './0.2_ChooseName';

export default function SignIn({ navigation }) {
    const { control, handleSubmit, setFocus } = useForm({
        defaultValues: { email: getTypedEmail(), password: '' },
    });
    const { run, isBusy, errorMessage } = useAsyncAction(signIn);
    const sessionStatus = useSessionStatus();
    if (sessionStatus !== 'signedOut') return <ChooseName />;

    const submitForm = handleSubmit(run);
    return (
        <FormScreen
            title="Sign in"
            headline="Welcome back"
            summary="Your duels are waiting."
            errorMessage={errorMessage}
            actions={<Button label="Sign in" isBusy={isBusy} onPress={submitForm} />}
        >
            <EmailField
                control={control}
                autoFocus
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('password')}
            />
            <PasswordField
                control={control}
                rules={{ required: 'Enter your password.' }}
                autoComplete="current-password"
                onSubmitEditing={submitForm}
            />
            <TextButton
                label="Forgot your password?"
                onPress={() => navigation.navigate('ResetPassword')}
            />
            <FooterLink
                prompt="New here?"
                label="Create account"
                onPress={() => navigation.replace('SignUp')}
            />
            <SignInAccessorySlot />
        </FormScreen>
    );
}
