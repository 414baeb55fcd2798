import { View } from 'react-native';
import layout from '../../theme/layout';
import AppText from '../common/AppText';
import TextButton from '../common/TextButton';

export default function FooterLink({ prompt, label, onPress }) {
    return (
        <View style={[layout.wrappingRow, layout.centered]}>
            <AppText variant="label" color="textSecondary">
                {prompt}
            </AppText>
            <TextButton label={label} onPress={onPress} />
        </View>
    );
}
