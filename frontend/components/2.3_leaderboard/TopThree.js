import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';
import formatScore from '../../../domain/scores/formatScore';
import layout from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';

// In display order. The ratios are fractions of the stage height.
const STEPS = [
    { rank: 2, color: 'silver', heightRatio: 0.34, avatarRatio: 0.2 },
    { rank: 1, color: 'gold', heightRatio: 0.44, avatarRatio: 0.23 },
    { rank: 3, color: 'bronze', heightRatio: 0.28, avatarRatio: 0.2 },
];
const MAX_AVATAR_SIZE = 72;

function Step({ step: { rank, color, heightRatio, avatarRatio }, row, workout, stageHeight }) {
    const avatarSize = Math.min(stageHeight * avatarRatio, MAX_AVATAR_SIZE);
    const rankSize = Math.min(stageHeight * 0.12, 34);
    return (
        <View style={styles.column}>
            {row?.isWinner && (
                <Crown size={avatarSize * 0.5} color={colors.text} fill={colors.gold} />
            )}
            {row && <Avatar name={row.name} size={avatarSize} />}
            {row && (
                <AppText
                    variant="label"
                    align="center"
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={styles.name}
                >
                    {row.name}
                </AppText>
            )}
            <View
                style={[
                    styles.step,
                    { height: stageHeight * heightRatio, backgroundColor: colors[color] },
                ]}
            >
                <AppText
                    variant="wordmark"
                    allowFontScaling={false}
                    style={{ fontSize: rankSize, lineHeight: rankSize * 1.3 }}
                >
                    {rank}
                </AppText>
                {row?.score && (
                    <AppText variant="tag" allowFontScaling={false}>
                        {formatScore(workout, row.score)}
                    </AppText>
                )}
            </View>
        </View>
    );
}

/** Repeats the list's first rows as a picture, so it is hidden from screen readers. */
export default function TopThree({ board, height }) {
    return (
        <View aria-hidden style={[layout.column, styles.stage, { height }]}>
            {STEPS.map((step) => (
                <Step
                    key={step.rank}
                    step={step}
                    row={board.rows.find(({ rank }) => rank === step.rank)}
                    workout={board.duel.workout}
                    stageHeight={height}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: 26 },
    column: { flex: 1, alignItems: 'center', gap: 2 },
    name: { alignSelf: 'stretch', paddingHorizontal: 2 },
    step: {
        width: '80%',
        alignItems: 'center',
        paddingTop: 2,
        borderTopLeftRadius: radii.field,
        borderTopRightRadius: radii.field,
    },
});
