import {
    useAttemptStore,
    useDuelCacheStore,
    useOutboxStore,
} from '../../stores/persistence/persistedStores';
import OutboxNotice from '../2_duel/OutboxNotice';
import AttemptCard from './AttemptCard';
import LiveSessionCard from './LiveSessionCard';

/** Everything that needs the athlete now: clocks, live sessions and scores that are not yet in. */
export default function OngoingActivity() {
    const attempts = useAttemptStore((state) => state.attempts);
    const cachedDuels = useDuelCacheStore((state) => state.duels);
    const outboxEntries = useOutboxStore((state) => state.entries);
    const liveBoards = Object.values(cachedDuels)
        .map(({ board }) => board)
        .filter(
            ({ duel }) =>
                duel.status === 'live' &&
                attempts[duel.shareCode]?.sessionId !== duel.liveSessionId,
        );

    return (
        <>
            {Object.values(attempts).map((attempt) => (
                <AttemptCard key={attempt.shareCode} attempt={attempt} />
            ))}
            {liveBoards.map((board) => (
                <LiveSessionCard key={board.duel.shareCode} board={board} />
            ))}
            {Object.keys(outboxEntries).map((shareCode) => (
                <OutboxNotice key={shareCode} shareCode={shareCode} namesWorkout />
            ))}
        </>
    );
}
