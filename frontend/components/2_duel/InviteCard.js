import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet, View } from 'react-native';
import buildInviteMessage from '../../../domain/duels/buildInviteMessage';
import { formatShareCode } from '../../../domain/duels/shareCode';
import useServices from '../../hooks/useServices';
import shareMessage from '../../platform/shareMessage';
import layout from '../../theme/layout';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';

export default function InviteCard({ duel }) {
    const { linkOrigin } = useServices();
    return (
        <Card style={[layout.wrappingRow, styles.card]}>
            <View>
                <AppText variant="caption" color="textSecondary">
                    Duel code
                </AppText>
                <AppText variant="heading" selectable style={styles.code}>
                    {formatShareCode(duel.shareCode)}
                </AppText>
            </View>
            <Button
                label="Share link"
                tone="go"
                style={styles.share}
                leadingIcon={Share2}
                onPress={() => shareMessage(buildInviteMessage(duel, linkOrigin))}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { justifyContent: 'space-between', paddingVertical: 10, paddingRight: 10 },
    share: { paddingHorizontal: 16 },
    code: { letterSpacing: 1.5 },
});
