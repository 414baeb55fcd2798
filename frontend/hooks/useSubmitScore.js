import { useNavigation } from '@react-navigation/native';
import { fitSplitsToResult } from '../../domain/scores/attemptResult';
import formatScore from '../../domain/scores/formatScore';
import { isWorseResult, wouldCloseDuel } from '../../domain/scores/submissionChecks';
import { switchToDuelScreen } from '../navigation/duelNavigation';
import { removeAttempt } from '../stores/attemptStore';
import { requestConfirmation } from '../stores/dialogStore';
import { enqueueScore } from '../stores/outboxStore';
import { getServerNow } from '../stores/timeSource';
import useAsyncAction from './useAsyncAction';

async function confirmReplacement({ attempt, workout, previousScore }, result) {
    if (!attempt || !previousScore || !isWorseResult(workout, result, previousScore.result)) {
        return true;
    }
    return requestConfirmation({
        title: 'Replace your better score?',
        message: `You already have ${formatScore(workout, previousScore.result)}. This attempt is ${formatScore(workout, result)}.`,
        confirmLabel: 'Replace it',
        tone: 'danger',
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
    const { shareCode, profileId, workout, initialScore, ownRow } = context;
    return useAsyncAction(async ({ result, note }) => {
        const isConfirmed =
            (await confirmReplacement(context, result)) && (await confirmClosing(context, result));
        if (!isConfirmed || !navigation.isFocused()) return;

        const splitsSec = fitSplitsToResult(workout, initialScore.splitsSec, result);
        await enqueueScore(
            { shareCode, profileId, workout, result, note, splitsSec, mode: initialScore.mode },
            ownRow?.score,
        );
        switchToDuelScreen('Leaderboard', shareCode);
        removeAttempt(shareCode);
    });
}
