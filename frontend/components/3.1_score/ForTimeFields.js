import { useFormState } from 'react-hook-form';
import parseDuration from '../../../domain/input/parseDuration';
import { parseCount } from '../../../domain/scores/scoreForm';
import { splitTotalReps } from '../../../domain/scores/stopPosition';
import formatDurationWithUnits from '../../../domain/time/formatDurationWithUnits';
import countTotalReps from '../../../domain/workouts/countTotalReps';
import { describeRepCounting } from '../../../domain/workouts/describeWorkout';
import getRoundLines from '../../../domain/workouts/getRoundLines';
import ChoiceChips from '../common/ChoiceChips';
import createRange from '../common/createRange';
import FieldMessage from '../common/FieldMessage';
import Stepper from '../common/Stepper';
import FigureField from './FigureField';
import StopPicker from './StopPicker';

const OUTCOMES = { finished: 'I finished', capped: 'I didn’t finish' };

function FinishTimeField({ control, text }) {
    const { errors, touchedFields, isSubmitted } = useFormState({ control });
    const timeSec = parseDuration(text);
    const hint =
        timeSec === null
            ? 'Minutes and seconds, like 12:34 or 12.34'
            : formatDurationWithUnits(timeSec);
    // "12:3" is not an error while it is still being typed.
    const showsError = timeSec !== null || touchedFields.timeSec || isSubmitted;
    return (
        <>
            <FigureField
                control={control}
                name="timeSec"
                label="Finish time"
                inputMode="decimal"
                placeholder="0:00"
                selectTextOnFocus={false}
            />
            <FieldMessage error={showsError ? errors.timeSec?.message : undefined} hint={hint} />
        </>
    );
}

function CappedRepsFields({ workout, form: { control, setValue }, text }) {
    const { errors } = useFormState({ control });
    const totalReps = parseCount(text);
    const { roundIndex, roundReps } = splitTotalReps(workout, totalReps ?? 0);
    const setPosition = (index, reps) =>
        setValue('reps', String(countTotalReps(workout, index) + reps), { shouldValidate: true });
    return (
        <>
            <FigureField control={control} name="reps" label="Total reps at the cap" />
            <FieldMessage error={errors.reps?.message} hint={describeRepCounting(workout)} />
            <StopPicker
                lines={getRoundLines(workout, roundIndex)}
                roundReps={totalReps === null ? null : roundReps}
                onChange={(reps) => setPosition(roundIndex, reps)}
            >
                {workout.rounds > 1 && (
                    <Stepper
                        label="round"
                        steps={createRange(0, workout.rounds - 1)}
                        value={roundIndex}
                        formatValue={(index) => `Round ${index + 1} of ${workout.rounds}`}
                        onChange={(index) => setPosition(index, 0)}
                    />
                )}
            </StopPicker>
        </>
    );
}

export default function ForTimeFields({ workout, form, values }) {
    return (
        <>
            <ChoiceChips
                label="Outcome"
                options={OUTCOMES}
                value={values.finished ? 'finished' : 'capped'}
                onChange={(outcome) => form.setValue('finished', outcome === 'finished')}
            />
            {values.finished ? (
                <FinishTimeField control={form.control} text={values.timeSec} />
            ) : (
                <CappedRepsFields workout={workout} form={form} text={values.reps} />
            )}
        </>
    );
}
