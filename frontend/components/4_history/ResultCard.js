import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Crown from 'lucide-react-native/icons/crown';
import TimerIcon from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import formatScore from '../../../domain/scores/formatScore';
import formatOrdinal from '../../../domain/text/formatOrdinal';
import formatDate from '../../../domain/time/formatDate';
import { describeFormat } from '../../../domain/workouts/describeWorkout';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconLabel from '../common/IconLabel';
import Tag from '../common/Tag';

const TAG_BY_OUTCOME = {
    win: { label: 'Win', tone: 'success' },
    loss: { label: 'Loss', tone: 'danger' },
    noContest: { label: 'No contest', tone: 'neutral' },
    noScore: { label: 'No score', tone: 'neutral' },
};

export default function ResultCard({ entry }) {
    const navigation = useNavigation();
    const { duelId, workout, closedAt, outcome, rank, scoreCount, result } = entry;
    return (
        <Card
            isRaised
            testID="result-card"
            style={layout.stack}
            onPress={() => navigation.navigate('Leaderboard', { shareCode: duelId })}
        >
            <View style={layout.row}>
                <AppText variant="subtitle" numberOfLines={2} style={layout.fill}>
                    {workout.title}
                </AppText>
                <Tag {...TAG_BY_OUTCOME[outcome]} />
            </View>
            <View style={layout.wrappingRow}>
                <IconLabel icon={TimerIcon} label={describeFormat(workout)} />
                <IconLabel icon={Calendar} label={formatDate(closedAt)} />
            </View>
            {result && (
                <View style={layout.row}>
                    <AppText variant="figure" color="action" style={layout.fill}>
                        {formatScore(workout, result)}
                    </AppText>
                    {outcome === 'win' && (
                        <Crown size={20} color={colors.text} fill={colors.gold} />
                    )}
                    {outcome !== 'noContest' && (
                        <AppText variant="label">{`${formatOrdinal(rank)} of ${scoreCount}`}</AppText>
                    )}
                </View>
            )}
        </Card>
    );
}
