import { StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from './AppText';

export default function IconLabel({ icon: Icon, label }) {
    return (
        <View style={[layout.row, styles.item]}>
            <Icon size={14} color={colors.textSecondary} />
            <AppText variant="caption" color="textSecondary">
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    item: { gap: 5, marginRight: 4 },
});
