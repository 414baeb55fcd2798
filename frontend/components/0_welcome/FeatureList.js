import Crown from 'lucide-react-native/icons/crown';
import Link from 'lucide-react-native/icons/link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from '../common/AppText';
import Disc from '../common/Disc';

const FEATURES = [
    {
        icon: Sparkles,
        color: 'pastelPurple',
        title: 'Get a workout',
        text: 'Built for the gear you have, or write your own.',
    },
    {
        icon: Link,
        color: 'pastelGreen',
        title: 'Drop the link in the chat',
        text: 'Friends see it at once, with nothing to install.',
    },
    {
        icon: Crown,
        color: 'pastelYellow',
        title: 'Race for the crown',
        text: 'One clock, one live leaderboard.',
    },
];

export default function FeatureList() {
    return (
        <View style={styles.list}>
            {FEATURES.map(({ icon: Icon, color, title, text }) => (
                <View key={title} style={[layout.row, styles.feature]}>
                    <Disc size={46} color={color}>
                        <Icon size={22} color={colors.text} />
                    </Disc>
                    <View style={layout.fill}>
                        <AppText variant="strong">{title}</AppText>
                        <AppText variant="caption" color="textSecondary">
                            {text}
                        </AppText>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: 16, paddingHorizontal: 4, paddingVertical: 12 },
    feature: { gap: 14 },
});
