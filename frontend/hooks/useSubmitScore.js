import { useNavigation } from '@react-navigation/native';
import { fitSplitsToResult } from '../../domain/scores/attemptResult';
import formatScore from '../../domain/scores/formatScore';
import { isImplausiblyFast, wouldCloseDuel } from '../../domain/scores/submissionChecks';
import { switchToDuelScreen } from '../navigation/duelNavigation';
import { removeAttempt } from '../stores/attemptStore';
import { requestConfirmation } from '../stores/dialogStore';
import { useIsOnline } from '../stores/networkStore';
import { enqueueScore, waitForDelivery } from '../stores/outboxStore';
import { getServerNow } from '../stores/timeSource';
import confirmReplacement from './confirmReplacement';
import useAsyncAction from './useAsyncAction';

// Lets the request leave before the Leaderboard's render, and on a fast link avoids a flash of "pending".
const DELIVERY_WAIT_MS = 120;

async function confirmFastFinish(workout, result) {
    if (!isImplausiblyFast(workout, result)) return true;
    return requestConfirmation({
        title: `Finished in ${formatScore(workout, result)}?`,
        message: 'That is far quicker than this workout usually takes.',
        confirmLabel: 'Yes, post it',
        cancelLabel: 'Check it again',
    });
}

async function confirmClosing({ boardState, ownRow, workout }, result) {
    if (!ownRow || !wouldCloseDuel(boardState.board, ownRow, getServerNow())) return true;
    return requestConfirmation({
        title: 'This score ends the duel',
        message: `You’re the last to score. Once ${formatScore(workout, result)} is posted, the winner is crowned and nothing can be edited.`,
        confirmLabel: 'Post final score',
        tone: 'go',
        cancelLabel: 'Check it again',
    });
}

/** `context` is the return value of useScoreContext. */
export default function useSubmitScore(context) {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const { shareCode, profileId, workout, attempt, previousScore, initialScore, ownRow } = context;
    return useAsyncAction(async ({ result, note }) => {
        // An edit of the posted score is deliberate, so only a new attempt is compared with it.
        const previousResult = attempt && previousScore?.result;
        const isConfirmed =
            (await confirmFastFinish(workout, result)) &&
            (await confirmReplacement(workout, result, previousResult)) &&
            (await confirmClosing(context, result));
        if (!isConfirmed || !navigation.isFocused()) return;

        const splitsSec = fitSplitsToResult(workout, initialScore.splitsSec, result);
        await enqueueScore(
            { shareCode, profileId, workout, result, note, splitsSec, mode: initialScore.mode },
            ownRow?.score,
        );
        if (isOnline) await waitForDelivery(shareCode, DELIVERY_WAIT_MS);
        if (navigation.isFocused()) switchToDuelScreen('Leaderboard', shareCode);
        removeAttempt(shareCode);
    });
}
