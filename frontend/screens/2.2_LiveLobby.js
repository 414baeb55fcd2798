import { useState } from 'react';
import { findRow } from '../../domain/duels/board';
import LobbyActions from '../components/2.2_lobby/LobbyActions';
import LobbyClosed from '../components/2.2_lobby/LobbyClosed';
import MemberList from '../components/2.2_lobby/MemberList';
import DuelPlaceholder from '../components/2_duel/DuelPlaceholder';
import InviteCard from '../components/2_duel/InviteCard';
import RedirectToDuel from '../components/2_duel/RedirectToDuel';
import Notice from '../components/common/Notice';
import OfflineNotice from '../components/common/OfflineNotice';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import TopBar from '../components/common/TopBar';
import WorkoutCard from '../components/common/WorkoutCard';
import useKeepScreenAwake from '../hooks/clock/useKeepScreenAwake';
import useHostLeaveGuard from '../hooks/live/useHostLeaveGuard';
import useLiveSession from '../hooks/live/useLiveSession';
import useLiveStart, { REPLACED_ATTEMPT_WARNING } from '../hooks/live/useLiveStart';
import useLobbyPresence from '../hooks/live/useLobbyPresence';
import useBoard from '../hooks/useBoard';
import { useAttempt } from '../stores/attemptStore';
import { useProfile } from '../stores/sessionStore';

const ALREADY_SCORED_WARNING =
    'You already have a score here. The others’ scores may close the duel before your new one is in.';

function Lobby({ board, ownRow, isOffline }) {
    const { duel } = board;
    const { id: profileId, loadUnit } = useProfile();
    const isHost = duel.hostId === profileId;
    const [isReady, setIsReady] = useState(isHost);
    const session = useLiveSession(board);
    const members = useLobbyPresence({ board, session, profileId, isReady });
    const { isWaiting } = session;
    useHostLeaveGuard(duel.shareCode, isHost && isWaiting);

    useKeepScreenAwake();

    // The duel keeps no trace of an ended session, so the reason comes from its last known state.
    const [wasWaiting, setWasWaiting] = useState(isWaiting);
    if (session.isLive && wasWaiting !== isWaiting) setWasWaiting(isWaiting);

    const attempt = useAttempt(duel.shareCode);
    useLiveStart({ duel, session, profileId, attempt });
    if (!session.isLive) {
        return <LobbyClosed duel={duel} session={session} wasWaiting={wasWaiting} />;
    }

    return (
        <>
            <ScrollBody>
                {isOffline && (
                    <OfflineNotice message="No connection. You’ll be back in as soon as it returns." />
                )}
                {isWaiting && ownRow.score && (
                    <Notice tone="warning" message={ALREADY_SCORED_WARNING} />
                )}
                {isWaiting && attempt && (
                    <Notice tone="warning" message={REPLACED_ATTEMPT_WARNING} />
                )}
                <MemberList
                    members={members}
                    hostId={duel.hostId}
                    ownProfileId={profileId}
                    hasStarted={session.hasStarted}
                />
                {isWaiting && <InviteCard duel={duel} />}
                <WorkoutCard workout={duel.workout} loadUnit={loadUnit} />
            </ScrollBody>
            <LobbyActions
                duel={duel}
                session={session}
                members={members}
                isHost={isHost}
                isReady={isReady}
                onReadyChange={setIsReady}
            />
        </>
    );
}

export default function LiveLobby({ route }) {
    const { shareCode } = route.params;
    const boardState = useBoard(shareCode);
    const ownRow = findRow(boardState.board, useProfile().id);
    if (!boardState.board) {
        return <DuelPlaceholder shareCode={shareCode} boardState={boardState} title="Live lobby" />;
    }
    if (!ownRow) return <RedirectToDuel shareCode={shareCode} />;
    return (
        <Screen>
            <TopBar title="Live lobby" />
            <Lobby board={boardState.board} ownRow={ownRow} isOffline={boardState.isOffline} />
        </Screen>
    );
}
