import { View } from 'react-native';
import buildInviteMessage from '../../../domain/duels/buildInviteMessage';
import { isDuelActive } from '../../../domain/duels/duelStatus';
import useEnterLobby from '../../hooks/live/useEnterLobby';
import useNow from '../../hooks/useNow';
import useServices from '../../hooks/useServices';
import { openDuelScreen, switchToDuelScreen } from '../../navigation/duelNavigation';
import shareMessage from '../../platform/shareMessage';
import { useAttempt } from '../../stores/attemptStore';
import { useUndeliveredEntry } from '../../stores/outboxStore';
import layout from '../../theme/layout';
import ResultActions from '../2_duel/ResultActions';
import ResumeButton from '../2_duel/ResumeButton';
import ActionBar from '../common/ActionBar';
import Button from '../common/Button';

const SECONDARY_BUTTON = { tone: 'tonal', style: layout.fill };

function NextStepButton({ shareCode, ownRow }) {
    const attempt = useAttempt(shareCode);
    const undeliveredEntry = useUndeliveredEntry(shareCode);
    if (attempt) return <ResumeButton {...SECONDARY_BUTTON} attempt={attempt} />;
    if (ownRow?.score || undeliveredEntry) {
        return (
            <Button
                {...SECONDARY_BUTTON}
                label="Edit your score"
                onPress={() => openDuelScreen('ScoreEntry', shareCode)}
            />
        );
    }
    return (
        <Button
            {...SECONDARY_BUTTON}
            label="See workout"
            onPress={() => switchToDuelScreen('Duel', shareCode)}
        />
    );
}

function GroupButton({ duel, ownRow }) {
    const { linkOrigin } = useServices();
    const enterLobby = useEnterLobby(duel.shareCode);
    if (ownRow && duel.status === 'live' && duel.liveStartAt === null) {
        return <Button label="Enter lobby" tone="go" style={layout.fill} onPress={enterLobby} />;
    }
    const shareInvitation = () => shareMessage(buildInviteMessage(duel, linkOrigin));
    return <Button label="Invite friends" style={layout.fill} onPress={shareInvitation} />;
}

export default function LeaderboardActions({ board, ownRow }) {
    const now = useNow();
    const { duel } = board;
    return (
        <ActionBar>
            {isDuelActive(duel, now) ? (
                <View style={layout.buttonRow}>
                    <NextStepButton shareCode={duel.shareCode} ownRow={ownRow} />
                    <GroupButton duel={duel} ownRow={ownRow} />
                </View>
            ) : (
                <ResultActions board={board} />
            )}
        </ActionBar>
    );
}
