import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import FormField from '../common/FormField';
import IconButton from '../common/IconButton';

export default function PasswordField(fieldProps) {
    const [isRevealed, setIsRevealed] = useState(false);
    const revealButton = (
        <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide what I typed' : 'Show what I typed'}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
        />
    );
    return (
        <FormField
            name="password"
            label="Password"
            secureTextEntry={!isRevealed}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            accessory={revealButton}
            {...fieldProps}
        />
    );
}
