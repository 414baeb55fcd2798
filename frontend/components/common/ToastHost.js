import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToastStore } from '../../stores/toastStore';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from './AppText';
import Card from './Card';

const TOAST_DURATION_MS = 4500;
// These leave the top bar and a one-row action bar uncovered.
const TOP_OFFSET = 56;
const BOTTOM_OFFSET = 80;

function Toast({ toast }) {
    const { title, message, leading, onPress } = toast;

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(toast.title);
        const timer = setTimeout(() => dismissToast(toast), TOAST_DURATION_MS);
        return () => clearTimeout(timer);
    }, [toast]);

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
    const { toasts, placement } = useToastStore();
    const { top, bottom } = useSafeAreaInsets();
    // One at a time, newest first, because a stack would cover half of a small screen.
    const toast = toasts.findLast(({ isUrgent }) => isUrgent || placement !== 'deferred');
    const position =
        placement === 'top' ? { top: top + TOP_OFFSET } : { bottom: bottom + BOTTOM_OFFSET };
    return (
        <View role="status" style={[layout.column, styles.host, position]}>
            {toast && <Toast key={toast.id} toast={toast} />}
        </View>
    );
}

const styles = StyleSheet.create({
    host: { position: 'absolute', pointerEvents: 'box-none' },
    toast: { gap: 12, paddingVertical: 12, backgroundColor: colors.clockPanel },
    passive: { pointerEvents: 'none' },
});
