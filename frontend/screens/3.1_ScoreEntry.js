import DuelPlaceholder from '../components/2_duel/DuelPlaceholder';
import RedirectToDuel from '../components/2_duel/RedirectToDuel';
import ScoreForm from '../components/3.1_score/ScoreForm';
import useScoreContext from '../hooks/useScoreContext';

export default function ScoreEntry({ route }) {
    const { shareCode } = route.params;
    const context = useScoreContext(shareCode);
    if (!context.workout)
        return (
            <DuelPlaceholder
                shareCode={shareCode}
                boardState={context.boardState}
                title="Your score"
            />
        );
    if (!context.attempt && !context.ownRow) return <RedirectToDuel shareCode={shareCode} />;
    // The note of a posted score can arrive after the first render, and must reach the form.
    return <ScoreForm key={context.initialScore.note} context={context} />;
}
