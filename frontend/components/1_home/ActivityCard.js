import { StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';

export default function ActivityCard({ title, tag, caption, actionLabel, onPress }) {
    return (
        <Card isRaised style={[layout.stack, styles.card]}>
            <View style={layout.row}>
                <AppText variant="subtitle" numberOfLines={2} style={layout.fill}>
                    {title}
                </AppText>
                {tag}
            </View>
            <AppText variant="caption" color="textSecondary">
                {caption}
            </AppText>
            <Button label={actionLabel} tone="go" onPress={onPress} style={styles.action} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginTop: 6 },
    action: { marginTop: 4 },
});
