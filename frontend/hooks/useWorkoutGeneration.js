import { generateWorkout } from '../../backend/callables';
import countRemainingGenerations from '../../domain/quota/countRemainingGenerations';
import { formatLimitMessage, GENERATION_QUOTA } from '../../domain/quota/quotas';
import formatCount from '../../domain/text/formatCount';
import { useDraftStore } from '../stores/persistence/persistedStores';
import { isCurrentAccount, useProfile } from '../stores/sessionStore';
import useAsyncAction from './useAsyncAction';
import useNow from './useNow';

const describeFailure = (error) => error.details?.userMessage ?? 'Coach is busy, try again.';

export default function useWorkoutGeneration(request) {
    const profile = useProfile();
    const now = useNow();
    const generation = useAsyncAction(async () => {
        const { workout } = await generateWorkout(request);
        if (isCurrentAccount(profile.id)) useDraftStore.setState({ generatedWorkout: workout });
    }, describeFailure);

    const remainingCount = countRemainingGenerations(profile, now);
    const hasQuota = remainingCount > 0;
    const quotaMessage = hasQuota
        ? `${formatCount(remainingCount, 'generation')} left today`
        : formatLimitMessage(GENERATION_QUOTA, now);
    return { ...generation, hasQuota, quotaMessage };
}
