import { useForm } from 'react-hook-form';
import parseShareCode from '../../domain/input/parseShareCode';
import Button from '../components/common/Button';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';

const RULES = {
    validate: (text) =>
        parseShareCode(text) !== null || 'No duel code there. A code has 8 letters and digits.',
};

export default function EnterCode({ navigation }) {
    const { control, handleSubmit } = useForm({ defaultValues: { invite: '' } });
    const submitForm = handleSubmit(({ invite }) =>
        navigation.replace('Duel', { shareCode: parseShareCode(invite) }),
    );
    return (
        <FormScreen
            title="Enter a code"
            headline="Got an invite?"
            summary="Type the code, or paste the link or the whole message."
            actions={<Button label="Open duel" onPress={submitForm} />}
        >
            <FormField
                control={control}
                name="invite"
                label="Code or link"
                rules={RULES}
                placeholder="K7M2 QX4P"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                autoFocus
                enterKeyHint="go"
                onSubmitEditing={submitForm}
            />
        </FormScreen>
    );
}
