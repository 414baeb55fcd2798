import useEnterLobby from '../../hooks/live/useEnterLobby';
import useLiveSession from '../../hooks/live/useLiveSession';
import Tag from '../common/Tag';
import ActivityCard from './ActivityCard';

export default function LiveSessionCard({ board }) {
    const enterLobby = useEnterLobby(board.duel.shareCode);
    const { isLive, hasStarted, members } = useLiveSession(board);
    if (!isLive) return null;

    const { workout, hostName } = board.duel;
    return (
        <ActivityCard
            title={workout.title}
            tag={<Tag label="LIVE" tone="live" />}
            caption={
                hasStarted
                    ? `The race is on · ${members.length} racing`
                    : `${hostName} opened the lobby · ${members.length} connected`
            }
            actionLabel={hasStarted ? 'Go to the race' : 'Enter lobby'}
            onPress={enterLobby}
        />
    );
}
