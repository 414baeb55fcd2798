import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import AppText from './AppText';

const TONES = {
    format: { fill: 'pastelBlue', text: 'text' },
    plain: { fill: 'page', text: 'text' },
    neutral: { fill: 'field', text: 'text' },
    success: { fill: 'successTint', text: 'success' },
    warning: { fill: 'warningTint', text: 'warning' },
    danger: { fill: 'dangerTint', text: 'danger' },
    live: { fill: 'dangerTint', text: 'danger' },
};

export default function Tag({ label, tone = 'format' }) {
    const { fill, text } = TONES[tone];
    return (
        <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
            {tone === 'live' && <View style={styles.liveDot} />}
            <AppText variant="tag" color={text}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        paddingHorizontal: 10,
        paddingVertical: 4,
        borderRadius: radii.chip,
    },
    liveDot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.danger },
});
