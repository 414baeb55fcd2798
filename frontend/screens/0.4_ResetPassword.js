import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import requestPasswordReset from '../../backend/auth/requestPasswordReset';
import EmailField from '../components/0_welcome/EmailField';
import Button from '../components/common/Button';
import FormScreen from '../components/common/FormScreen';
import StateMessage from '../components/common/StateMessage';
import useAsyncAction from '../hooks/useAsyncAction';
import { getTypedEmail } from '../stores/typedEmailStore';

export default function ResetPassword({ navigation }) {
    const { control, handleSubmit } = useForm({ defaultValues: { email: getTypedEmail() } });
    const [recipient, setRecipient] = useState(null);
    const { run, isBusy, errorMessage } = useAsyncAction(async ({ email }) => {
        await requestPasswordReset(email);
        setRecipient(email.trim());
    });

    if (recipient) {
        return (
            <FormScreen
                title="Reset password"
                actions={
                    <Button label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />
                }
            >
                <StateMessage
                    icon={MailCheck}
                    title="Check your inbox"
                    message={`If ${recipient} has an account, a reset link is on its way.`}
                />
            </FormScreen>
        );
    }

    const submitForm = handleSubmit(run);
    return (
        <FormScreen
            title="Reset password"
            headline="Locked out?"
            summary="We’ll email you a link to set a new password."
            errorMessage={errorMessage}
            actions={<Button label="Send reset link" isBusy={isBusy} onPress={submitForm} />}
        >
            <EmailField
                control={control}
                autoFocus
                enterKeyHint="send"
                onSubmitEditing={submitForm}
            />
        </FormScreen>
    );
}
