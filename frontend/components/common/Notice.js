import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import AppText from './AppText';
import TextButton from './TextButton';
import useAnnouncement from './useAnnouncement';

const TONES = {
    info: { fill: 'actionTint', text: 'action', icon: Info },
    warning: { fill: 'warningTint', text: 'warning', icon: CircleAlert },
    danger: { fill: 'dangerTint', text: 'danger', icon: CircleAlert },
};

/** Renders nothing without a `message`. Each of `actions` is `{ label, onPress }`. */
export default function Notice({ tone = 'info', icon, message, actions = [] }) {
    useAnnouncement(tone === 'danger' ? message : null);
    if (!message) return null;
    const { fill, text } = TONES[tone];
    const Icon = icon ?? TONES[tone].icon;
    return (
        <View style={[styles.notice, layout.topAlignedRow, { backgroundColor: colors[fill] }]}>
            <Icon size={19} color={colors[text]} />
            <View style={layout.fill}>
                <AppText variant="label" color={text} role={tone === 'danger' ? 'alert' : 'status'}>
                    {message}
                </AppText>
                {actions.length > 0 && (
                    <View style={styles.actions}>
                        {actions.map((action) => (
                            <TextButton key={action.label} color={text} isUnderlined {...action} />
                        ))}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { padding: 12, borderRadius: radii.button },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: 20,
        marginTop: -8,
        marginBottom: -12,
    },
});
