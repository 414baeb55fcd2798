import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { findRow } from '../../../domain/duels/board';
import formatScore from '../../../domain/scores/formatScore';
import confirmReplacement from '../../hooks/confirmReplacement';
import { useCachedDuel } from '../../stores/duelCacheStore';
import { enqueueScore, removeOutboxEntry, useUndeliveredEntry } from '../../stores/outboxStore';
import Notice from '../common/Notice';

const EXPLANATION_BY_STATE = {
    pending: 'is pending. It goes out as soon as there’s a connection.',
    tooLate: 'arrived after close, not ranked.',
    duelDeleted: 'wasn’t posted, because the host deleted the duel.',
    superseded: 'wasn’t posted, because you posted another from a different device.',
    rejected: 'wasn’t accepted. The duel may have just closed.',
};
const RESENDABLE_STATES = ['superseded', 'rejected'];

async function resendScore(entry, postedScore) {
    if (await confirmReplacement(entry.workout, entry.result, postedScore)) {
        await enqueueScore(entry, postedScore);
    }
}

/** Explains the athlete's score for `shareCode` while it is not on the leaderboard. */
export default function OutboxNotice({ shareCode, namesWorkout = false }) {
    const entry = useUndeliveredEntry(shareCode);
    const cachedDuel = useCachedDuel(shareCode);
    if (!entry) return null;

    const { workout, result, state, profileId } = entry;
    const subject = `Your score of ${formatScore(workout, result)}${namesWorkout ? ` in ${workout.title}` : ''}`;
    const message = `${subject} ${EXPLANATION_BY_STATE[state]}`;
    if (state === 'pending') return <Notice icon={CloudUpload} message={message} />;

    const actions = [{ label: 'Dismiss', onPress: () => removeOutboxEntry(shareCode) }];
    if (cachedDuel && RESENDABLE_STATES.includes(state)) {
        const postedScore = findRow(cachedDuel.board, profileId)?.score;
        actions.unshift({ label: 'Post it now', onPress: () => resendScore(entry, postedScore) });
    }
    return <Notice tone="warning" message={message} actions={actions} />;
}
