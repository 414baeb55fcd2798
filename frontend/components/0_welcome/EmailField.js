import { validateEmail } from '../../../domain/profiles/credentials';
import { setTypedEmail } from '../../stores/typedEmailStore';
import FormField from '../common/FormField';

const RULES = {
    validate: (text) => validateEmail(text) ?? true,
    onChange: ({ target }) => setTypedEmail(target.value),
};

export default function EmailField(fieldProps) {
    return (
        <FormField
            name="email"
            label="Email"
            rules={RULES}
            inputMode="email"
            autoComplete="email"
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
            {...fieldProps}
        />
    );
}
