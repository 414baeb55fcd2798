import DuelPlaceholder from '../components/2_duel/DuelPlaceholder';
import RedirectToDuel from '../components/2_duel/RedirectToDuel';
import ScoreForm from '../components/3.1_score/ScoreForm';
import useScoreContext from '../hooks/useScoreContext';

export default function ScoreEntry({ route }) {
    const { shareCode } = route.params;
    const context = useScoreContext(shareCode);
    const { attempt, ownRow, boardState } = context;
    const hasNothingToEnter =
        boardState.board && !attempt && (!ownRow || boardState.board.duel.status === 'closed');
    if (hasNothingToEnter) return <RedirectToDuel shareCode={shareCode} />;
    if (!context.workout || context.isAwaitingDetails) {
        return <DuelPlaceholder shareCode={shareCode} boardState={boardState} title="Your score" />;
    }

    // A score that is edited in another tab or on another device must reach the form.
    return <ScoreForm key={ownRow?.score?.submissionId} context={context} />;
}
