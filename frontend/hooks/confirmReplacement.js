import formatScore from '../../domain/scores/formatScore';
import { isWorseResult } from '../../domain/scores/submissionChecks';
import { requestConfirmation } from '../stores/dialogStore';

/** Resolves to whether `result` may replace `previousResult`. Only a worse one needs confirming. */
export default async function confirmReplacement(workout, result, previousResult) {
    if (!previousResult || !isWorseResult(workout, result, previousResult)) return true;
    return requestConfirmation({
        title: 'Replace your better score?',
        message: `You already have ${formatScore(workout, previousResult)}. This attempt is ${formatScore(workout, result)}.`,
        confirmLabel: 'Replace it',
        tone: 'danger',
    });
}
