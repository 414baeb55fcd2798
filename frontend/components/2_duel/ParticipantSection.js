import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { trimBoard } from '../../../domain/duels/board';
import describeChallenge from '../../../domain/duels/describeChallenge';
import { isDuelActive } from '../../../domain/duels/duelStatus';
import formatScore from '../../../domain/scores/formatScore';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import SectionHeading from '../common/SectionHeading';
import TextButton from '../common/TextButton';
import AwaitedAthletes from './AwaitedAthletes';

const LISTED_ROW_COUNT = 11;

export default function ParticipantSection({ board, ownRow, now }) {
    const navigation = useNavigation();
    const { duel, scoreCount, participantCount } = board;
    const isActive = isDuelActive(duel, now);
    const { rows } = trimBoard(board, LISTED_ROW_COUNT, ownRow.profileId);
    const unscoredLabel = isActive ? 'to go' : 'No score';
    const progress =
        scoreCount === 0
            ? 'No scores yet'
            : `${scoreCount} of ${participantCount} ${scoreCount === 1 ? 'has' : 'have'} scored`;
    const openLeaderboard = () => navigation.navigate('Leaderboard', { shareCode: duel.shareCode });

    return (
        <>
            <SectionHeading title={isActive ? progress : describeChallenge(board, now).headline}>
                <TextButton label="Leaderboard" onPress={openLeaderboard} />
            </SectionHeading>
            <View testID="participant-list" style={styles.grid}>
                {rows.map(({ key, name, score }) => (
                    <View key={key} style={styles.cell}>
                        <Avatar name={name} size={50} />
                        <AppText
                            variant="label"
                            align="center"
                            numberOfLines={1}
                            style={styles.name}
                        >
                            {name}
                        </AppText>
                        <AppText variant="caption" color="textSecondary" align="center">
                            {score ? formatScore(duel.workout, score) : unscoredLabel}
                        </AppText>
                    </View>
                ))}
                {participantCount > rows.length && (
                    <TextButton
                        label={`+${participantCount - rows.length} more`}
                        onPress={openLeaderboard}
                        style={styles.cell}
                    />
                )}
            </View>
            {isActive && <AwaitedAthletes board={board} ownRow={ownRow} now={now} />}
        </>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
    cell: { width: '25%', alignItems: 'center', paddingHorizontal: 2 },
    name: { alignSelf: 'stretch', marginTop: 2 },
});
