import { validateDisplayName } from '../../../domain/profiles/displayName';
import FormField from '../common/FormField';

const RULES = { validate: (text) => validateDisplayName(text) ?? true };

export default function DisplayNameField(fieldProps) {
    return (
        <FormField
            name="displayName"
            label="Display name"
            hint="The name your rivals see on the leaderboard."
            rules={RULES}
            autoComplete="nickname"
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus
            {...fieldProps}
        />
    );
}
