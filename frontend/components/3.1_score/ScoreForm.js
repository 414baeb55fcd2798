import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getElapsedSec } from '../../../domain/clock/clockDisplay';
import { isDuelActive } from '../../../domain/duels/duelStatus';
import { MAX_SCORE_NOTE_LENGTH } from '../../../domain/limits';
import { fitSplitsToResult } from '../../../domain/scores/attemptResult';
import formatScore from '../../../domain/scores/formatScore';
import {
    createScoreFormSchema,
    parseScoreForm,
    toScoreFormValues,
} from '../../../domain/scores/scoreForm';
import summarizeResult from '../../../domain/scores/summarizeResult';
import { AMRAP } from '../../../domain/workouts/constants';
import useFormDraft from '../../hooks/useFormDraft';
import useNow from '../../hooks/useNow';
import useSubmitScore from '../../hooks/useSubmitScore';
import { getScoreDraft, saveScoreDraft } from '../../stores/attemptStore';
import Button from '../common/Button';
import FormField from '../common/FormField';
import FormScreen from '../common/FormScreen';
import Notice from '../common/Notice';
import SectionHeading from '../common/SectionHeading';
import SplitList from '../common/SplitList';
import AmrapFields from './AmrapFields';
import DiscardAttemptButton from './DiscardAttemptButton';
import ForTimeFields from './ForTimeFields';
import KeepGoingButton from './KeepGoingButton';
import ResultFigures from './ResultFigures';

export default function ScoreForm({ context }) {
    const { shareCode, workout, attempt, initialScore, boardState } = context;
    const resolver = useMemo(() => zodResolver(createScoreFormSchema(workout)), [workout]);
    const initialValues = toScoreFormValues(initialScore.result, initialScore.note);
    const [restoredDraft] = useState(() => getScoreDraft(shareCode));
    const form = useForm({
        resolver,
        mode: 'onChange',
        defaultValues: restoredDraft ?? initialValues,
    });
    useFormDraft(form, (draft) => saveScoreDraft(shareCode, draft));
    const values = useWatch({ control: form.control });
    const submission = useSubmitScore(context);
    const now = useNow();

    const { result } = parseScoreForm(workout, values);
    const splitsSec = result
        ? fitSplitsToResult(workout, initialScore.splitsSec, result)
        : initialScore.splitsSec;
    const stoppedAtSec = attempt?.stop ? getElapsedSec(attempt) : undefined;
    const hasDuelEnded = boardState.board && !isDuelActive(boardState.board.duel, now);
    const isEdited = Object.keys(initialValues).some(
        (name) => values[name] !== initialValues[name],
    );
    const showsRestoredEdit = restoredDraft && isEdited && !attempt && initialScore.result;
    const ResultFields = workout.format === AMRAP ? AmrapFields : ForTimeFields;

    return (
        <FormScreen
            title="Your score"
            topBarAction={attempt && <DiscardAttemptButton shareCode={shareCode} />}
            errorMessage={submission.errorMessage}
            actions={
                <Button
                    label="Submit score"
                    tone="go"
                    icon={Check}
                    isBusy={submission.isBusy}
                    onPress={form.handleSubmit(submission.run)}
                />
            }
        >
            <ResultFigures {...summarizeResult(workout, result, stoppedAtSec)} />
            {boardState.isUnavailable && (
                <Notice
                    tone="warning"
                    message="The host has deleted this duel, so a score can’t be posted."
                />
            )}
            {hasDuelEnded && (
                <Notice
                    tone="warning"
                    message="This duel has ended, so a score posted now isn’t ranked."
                />
            )}
            {showsRestoredEdit && (
                <Notice
                    message={`These changes aren’t submitted. Your score is ${formatScore(workout, initialScore.result)}.`}
                    actions={[{ label: 'Undo changes', onPress: () => form.reset(initialValues) }]}
                />
            )}
            {attempt && <KeepGoingButton attempt={attempt} />}
            <ResultFields workout={workout} form={form} values={values} />
            {splitsSec.length > 0 && <SectionHeading title="Round splits" />}
            <SplitList splitsSec={splitsSec} />
            <FormField
                control={form.control}
                name="note"
                label="Note"
                placeholder="Seen by athletes in this duel"
                hint={`${values.note.length}/${MAX_SCORE_NOTE_LENGTH}`}
                multiline
                enterKeyHint="done"
                submitBehavior="blurAndSubmit"
            />
        </FormScreen>
    );
}
