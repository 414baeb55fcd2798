import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToastStore } from '../../stores/toastStore';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from './AppText';
import Card from './Card';

// Leaves the top bar's buttons uncovered.
const TOP_OFFSET = 56;

function Toast({ toast }) {
    const { title, message, leading, onPress } = toast;

    function handlePress() {
        dismissToast(toast);
        onPress();
    }

    return (
        <Card
            isRaised
            onPress={onPress && handlePress}
            style={[layout.row, styles.toast, !onPress && styles.passive]}
        >
            {leading}
            <View style={layout.fill}>
                <AppText variant="strong" color="textInverse">
                    {title}
                </AppText>
                {message && (
                    <AppText variant="caption" color="clockFigure">
                        {message}
                    </AppText>
                )}
            </View>
        </Card>
    );
}

export default function ToastHost() {
    const toasts = useToastStore((state) => state.toasts);
    const { top } = useSafeAreaInsets();
    return (
        <View
            role="status"
            style={[layout.column, layout.stack, styles.host, { top: top + TOP_OFFSET }]}
        >
            {toasts.map((toast) => (
                <Toast key={toast.id} toast={toast} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    host: { position: 'absolute', pointerEvents: 'box-none' },
    toast: { gap: 12, paddingVertical: 12, backgroundColor: colors.clockPanel },
    passive: { pointerEvents: 'none' },
});
