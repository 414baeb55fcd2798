import { ActivityIndicator, StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from './AppText';

export default function LoadingState({ label = 'Loading…' }) {
    return (
        <View style={[layout.centered, styles.state]}>
            <ActivityIndicator size="large" color={colors.action} aria-hidden />
            <AppText variant="label" color="textSecondary" role="status">
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    state: { flexGrow: 1, gap: 12, padding: 32 },
});
