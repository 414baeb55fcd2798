import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import buildInviteMessage from '../../../domain/duels/buildInviteMessage';
import { isDuelActive } from '../../../domain/duels/duelStatus';
import useNow from '../../hooks/useNow';
import useServices from '../../hooks/useServices';
import shareMessage from '../../platform/shareMessage';
import { useUndeliveredEntry } from '../../stores/outboxStore';
import layout from '../../theme/layout';
import ResultActions from '../2_duel/ResultActions';
import ActionBar from '../common/ActionBar';
import Button from '../common/Button';

function OpenDuelActions({ duel, ownRow }) {
    const navigation = useNavigation();
    const { linkOrigin } = useServices();
    const params = { shareCode: duel.shareCode };
    const undeliveredEntry = useUndeliveredEntry(duel.shareCode);
    return (
        <View style={layout.buttonRow}>
            {ownRow?.score || undeliveredEntry ? (
                <Button
                    label="Edit your score"
                    tone="tonal"
                    style={layout.fill}
                    onPress={() => navigation.navigate('ScoreEntry', params)}
                />
            ) : (
                <Button
                    label="See the workout"
                    tone="tonal"
                    style={layout.fill}
                    onPress={() => navigation.popTo('Duel', params)}
                />
            )}
            <Button
                label="Invite friends"
                style={layout.fill}
                onPress={() => shareMessage(buildInviteMessage(duel, linkOrigin))}
            />
        </View>
    );
}

export default function LeaderboardActions({ board, ownRow }) {
    const now = useNow();
    return (
        <ActionBar>
            {isDuelActive(board.duel, now) ? (
                <OpenDuelActions duel={board.duel} ownRow={ownRow} />
            ) : (
                <ResultActions board={board} />
            )}
        </ActionBar>
    );
}
