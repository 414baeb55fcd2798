import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Play from 'lucide-react-native/icons/play';
import TimerIcon from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findRow } from '../../../domain/duels/board';
import { formatTimeLeft } from '../../../domain/duels/deadline';
import { isDuelActive } from '../../../domain/duels/duelStatus';
import formatOrdinal from '../../../domain/text/formatOrdinal';
import { describeFormat } from '../../../domain/workouts/describeWorkout';
import useBoard from '../../hooks/useBoard';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Disc from '../common/Disc';
import IconLabel from '../common/IconLabel';

function RankDisc({ shareCode, profileId }) {
    const { board } = useBoard(shareCode);
    if (!board) return <Disc size={46} color="divider" role="img" aria-label="Loading your rank" />;

    const rank = findRow(board, profileId)?.rank;
    if (!rank) {
        return (
            <Disc size={46} color="go" role="img" aria-label="No score yet">
                <Play size={19} color={colors.text} />
            </Disc>
        );
    }
    return (
        <Disc size={46} color={rank === 1 ? 'gold' : 'actionTint'}>
            <AppText variant={rank < 100 ? 'label' : 'tag'} allowFontScaling={false}>
                {formatOrdinal(rank)}
            </AppText>
        </Disc>
    );
}

function ActiveDuelCard({ duel, profileId, now }) {
    const navigation = useNavigation();
    const { workout, shareCode, deadline } = duel;
    const timeLeft = isDuelActive(duel, now)
        ? `${formatTimeLeft(deadline, now)} left`
        : 'Time’s up';
    return (
        <Card style={layout.row} onPress={() => navigation.navigate('Duel', { shareCode })}>
            <View style={styles.summary}>
                <AppText variant="strong" color="action" numberOfLines={2}>
                    {workout.title}
                </AppText>
                <View style={[layout.wrappingRow, styles.facts]}>
                    <IconLabel icon={TimerIcon} label={describeFormat(workout)} />
                    <IconLabel icon={CalendarClock} label={timeLeft} />
                </View>
            </View>
            <RankDisc shareCode={shareCode} profileId={profileId} />
        </Card>
    );
}

export default memo(ActiveDuelCard);

const styles = StyleSheet.create({
    summary: { flex: 1, gap: 5 },
    facts: { rowGap: 2 },
});
