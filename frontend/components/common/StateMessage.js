import { StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import Disc from './Disc';

/** An empty, offline or error state. `action` holds the props of an optional Button. */
export default function StateMessage({ icon: Icon, title, message, action }) {
    return (
        <View style={[layout.column, layout.centered, styles.state]}>
            <Disc size={76} color="actionTint">
                <Icon size={34} color={colors.action} />
            </Disc>
            <AppText variant="heading" role="heading" aria-level={2} align="center">
                {title}
            </AppText>
            {message && (
                <AppText variant="paragraph" color="textSecondary" align="center">
                    {message}
                </AppText>
            )}
            {action && <Button tone="tonal" style={styles.action} {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    state: { flexGrow: 1, gap: 10, paddingHorizontal: 28, paddingVertical: 24 },
    action: { minWidth: 180, paddingHorizontal: 20, marginTop: 8 },
});
