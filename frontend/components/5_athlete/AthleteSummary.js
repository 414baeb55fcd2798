import { StyleSheet, View } from 'react-native';
import formatInteger from '../../../domain/text/formatInteger';
import layout from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';

export default function AthleteSummary({ profile, awards }) {
    const badgeCount = awards ? new Set(awards.map(({ badgeCode }) => badgeCode)).size : '–';
    const tiles = [
        { label: 'Duels played', value: formatInteger(profile.played), color: 'actionTint' },
        { label: 'Wins', value: formatInteger(profile.wins), color: 'successTint' },
        { label: 'Badges', value: badgeCount, color: 'peachTint' },
    ];
    return (
        <View style={[layout.stack, styles.summary]}>
            <View style={styles.ring}>
                <Avatar name={profile.displayName} size={68} />
            </View>
            <AppText variant="figure" role="heading" align="center">
                {profile.displayName}
            </AppText>
            <View style={styles.tiles}>
                {tiles.map(({ label, value, color }) => (
                    <View
                        key={label}
                        testID={`tile-${label}`}
                        style={[styles.tile, { backgroundColor: colors[color] }]}
                    >
                        <AppText variant="figure" align="center">
                            {value}
                        </AppText>
                        <AppText variant="caption" align="center">
                            {label}
                        </AppText>
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { paddingTop: 14 },
    ring: {
        alignSelf: 'center',
        padding: 3,
        borderWidth: 3,
        borderRadius: 40,
        borderColor: colors.outline,
    },
    tiles: { flexDirection: 'row', gap: 8 },
    tile: { flex: 1, paddingVertical: 12, borderRadius: radii.field },
});
