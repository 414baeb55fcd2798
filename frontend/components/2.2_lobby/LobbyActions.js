import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { startLiveSession } from '../../../backend/data';
import { canFinishByDeadline, formatTimeLeft } from '../../../domain/duels/deadline';
import { START_DELAY_MS } from '../../../domain/live/lobby';
import useAsyncAction from '../../hooks/useAsyncAction';
import { prepareSounds } from '../../platform/sounds';
import { getServerNow } from '../../stores/timeSource';
import ActionBar from '../common/ActionBar';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Notice from '../common/Notice';

function StartButton({ duel, session }) {
    const start = useAsyncAction(() => {
        prepareSounds();
        return startLiveSession(duel.shareCode, getServerNow() + START_DELAY_MS);
    });
    const isTooLate = !canFinishByDeadline(duel, session.now + START_DELAY_MS);
    const tooLateMessage = `This duel closes in ${formatTimeLeft(duel.deadline, session.now)}, too soon to finish the workout.`;
    return (
        <>
            <Notice tone="danger" message={isTooLate ? tooLateMessage : start.errorMessage} />
            <Button
                label="Start"
                tone="go"
                icon={Play}
                disabled={isTooLate || session.isOffline || session.serverOffsetMs === null}
                isBusy={start.isBusy}
                onPress={start.run}
            />
        </>
    );
}

function describeWait({ duel, session, members, isHost }) {
    if (session.serverOffsetMs === null) return 'Syncing your clock…';
    if (session.hasStarted) return 'The race is on.';
    const readiness = `${members.filter(({ ready }) => ready).length} of ${members.length} ready`;
    return `${readiness} · ${isHost ? 'everyone gets the same 3-2-1' : `${duel.hostName} starts the clock`}`;
}

export default function LobbyActions({ duel, session, members, isHost, isReady, onReadyChange }) {
    function toggleReady() {
        prepareSounds();
        onReadyChange(!isReady);
    }

    return (
        <ActionBar>
            {!session.hasStarted && isHost && <StartButton duel={duel} session={session} />}
            {!session.hasStarted && !isHost && (
                <Button
                    label={isReady ? 'I need a moment' : 'I’m ready'}
                    tone={isReady ? 'tonal' : 'go'}
                    icon={isReady ? undefined : Check}
                    onPress={toggleReady}
                />
            )}
            <AppText variant="caption" color="textSecondary" align="center">
                {describeWait({ duel, session, members, isHost })}
            </AppText>
        </ActionBar>
    );
}
