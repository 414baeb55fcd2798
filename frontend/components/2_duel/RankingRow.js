import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';
import BADGE_DEFINITIONS from '../../../domain/badges/badgeDefinitions';
import formatScore, { formatScoreCaption } from '../../../domain/scores/formatScore';
import layout from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import BADGE_APPEARANCE from '../common/badgeAppearance';
import Touchable from '../common/Touchable';

export const RANKING_ROW_HEIGHT = 62;

function Glyph({ icon: Icon, label, ...iconProps }) {
    return (
        <View accessible role="img" aria-label={label}>
            <Icon size={16} color={colors.textSecondary} {...iconProps} />
        </View>
    );
}

function ScoreColumn({ row, workout, isPending }) {
    if (!row.score) {
        return row.rank === null ? (
            <AppText variant="caption" color="textSecondary">
                {isPending ? 'Pending' : 'No score'}
            </AppText>
        ) : null;
    }
    return (
        <View>
            <AppText variant="strong" color="action" align="right">
                {formatScore(workout, row.score)}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="right">
                {row.tieReason ?? formatScoreCaption(workout, row.score)}
            </AppText>
        </View>
    );
}

export default function RankingRow({
    row,
    workout,
    note,
    isOwn = false,
    isPending = false,
    onPress,
}) {
    const Container = onPress ? Touchable : View;
    const badgeGlyphs = BADGE_DEFINITIONS.filter(({ code }) => row.badges.includes(code)).map(
        ({ code, title }) => (
            <Glyph key={code} icon={BADGE_APPEARANCE[code].icon} label={`${title} badge`} />
        ),
    );
    // On a narrow screen, several badges beside the name would leave no room for it.
    const areBadgesBelow = badgeGlyphs.length > 1;
    return (
        <Container
            testID="ranking-row"
            onPress={onPress}
            style={[layout.row, styles.row, isOwn && styles.own]}
        >
            <AppText variant="label" align="center" style={styles.rank}>
                {row.rank ?? '–'}
            </AppText>
            <Avatar name={row.name} />
            <View style={layout.fill}>
                <View style={[layout.row, styles.nameLine]}>
                    <AppText variant="strong" numberOfLines={1} style={layout.shrink}>
                        {row.name}
                    </AppText>
                    {row.isWinner && (
                        <Glyph icon={Crown} label="Winner" color={colors.text} fill={colors.gold} />
                    )}
                    {!areBadgesBelow && badgeGlyphs}
                </View>
                {(areBadgesBelow || note) && (
                    <View style={[layout.row, styles.nameLine]}>
                        {areBadgesBelow && badgeGlyphs}
                        <AppText
                            variant="caption"
                            color="textSecondary"
                            numberOfLines={1}
                            style={layout.shrink}
                        >
                            {note}
                        </AppText>
                    </View>
                )}
            </View>
            <ScoreColumn row={row} workout={workout} isPending={isPending} />
        </Container>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: RANKING_ROW_HEIGHT,
        paddingLeft: 4,
        paddingRight: 12,
        borderWidth: 2,
        borderColor: colors.transparent,
        borderRadius: radii.chip,
    },
    own: { borderColor: colors.outline, backgroundColor: colors.outlineTint },
    rank: { minWidth: 26 },
    nameLine: { gap: 4 },
});
