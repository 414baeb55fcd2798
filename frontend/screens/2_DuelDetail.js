import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { getEffectiveStatus, isDuelActive } from '../../domain/duels/duelStatus';
import DuelActions from '../components/2_duel/DuelActions';
import DuelStatusLine from '../components/2_duel/DuelStatusLine';
import InviteCard from '../components/2_duel/InviteCard';
import OutboxNotice from '../components/2_duel/OutboxNotice';
import ParticipantSection from '../components/2_duel/ParticipantSection';
import ResultActions from '../components/2_duel/ResultActions';
import ActionBar from '../components/common/ActionBar';
import IconButton from '../components/common/IconButton';
import Notice from '../components/common/Notice';
import OfflineNotice from '../components/common/OfflineNotice';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import TopBar from '../components/common/TopBar';
import WorkoutCard from '../components/common/WorkoutCard';
import WorkoutEstimate from '../components/common/WorkoutEstimate';
import useLiveSession from '../hooks/live/useLiveSession';
import useDuelMenu from '../hooks/useDuelMenu';
import { useProfile } from '../stores/sessionStore';

export default function DuelDetail({ board, ownRow, isOffline }) {
    const { duel } = board;
    const { loadUnit } = useProfile();
    const session = useLiveSession(board);
    const { status, now } = session;
    const isHost = duel.hostId === ownRow.profileId;
    const isActive = isDuelActive(duel, now);
    // Sharing is the next step for a new duel, so it goes above the workout.
    const isOnlyParticipant = board.participantCount === 1;
    const menu = useDuelMenu(duel, {
        canDelete: isHost && getEffectiveStatus(duel, now) === 'open',
    });

    return (
        <Screen>
            <TopBar title="Duel">
                <IconButton
                    icon={Ellipsis}
                    label="More options"
                    disabled={menu.isBusy}
                    onPress={menu.run}
                />
            </TopBar>
            <ScrollBody>
                <DuelStatusLine duel={duel} status={status} isHost={isHost} />
                {isOffline && (
                    <OfflineNotice message="No connection. The clock works, and your score is sent later." />
                )}
                <OutboxNotice shareCode={duel.shareCode} />
                {isActive && isOnlyParticipant && <InviteCard duel={duel} />}
                <WorkoutCard workout={duel.workout} loadUnit={loadUnit} />
                {isActive && <WorkoutEstimate workout={duel.workout} />}
                {isActive && !isOnlyParticipant && <InviteCard duel={duel} />}
                <ParticipantSection board={board} ownRow={ownRow} now={now} />
            </ScrollBody>
            <ActionBar>
                <Notice tone="danger" message={menu.errorMessage} />
                {isActive ? (
                    <DuelActions duel={duel} ownRow={ownRow} session={session} isHost={isHost} />
                ) : (
                    <ResultActions board={board} />
                )}
            </ActionBar>
        </Screen>
    );
}
