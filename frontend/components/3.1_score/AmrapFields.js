import { StyleSheet, View } from 'react-native';
import { useFormState } from 'react-hook-form';
import { parseCount } from '../../../domain/scores/scoreForm';
import formatCount from '../../../domain/text/formatCount';
import getRepsPerRound from '../../../domain/workouts/repsPerRound';
import layout from '../../theme/layout';
import AppText from '../common/AppText';
import Button from '../common/Button';
import FieldMessage from '../common/FieldMessage';
import FigureField from './FigureField';
import StopPicker from './StopPicker';

export default function AmrapFields({ workout, form, values }) {
    const { control, setValue } = form;
    const { errors } = useFormState({ control });
    const setCount = (name, count) => setValue(name, String(count), { shouldValidate: true });

    const repsPerRound = getRepsPerRound(workout);
    const extraReps = parseCount(values.extraReps);
    const carriedRounds = Math.floor((extraReps ?? 0) / repsPerRound);
    const remainingReps = extraReps % repsPerRound;

    function carryRounds() {
        setCount('rounds', (parseCount(values.rounds) ?? 0) + carriedRounds);
        setCount('extraReps', remainingReps);
    }

    return (
        <>
            <View style={styles.fields}>
                <FigureField control={control} name="rounds" label="Rounds" style={layout.fill} />
                <AppText variant="figure" aria-hidden style={styles.plus}>
                    +
                </AppText>
                <FigureField
                    control={control}
                    name="extraReps"
                    label="Extra reps"
                    style={layout.fill}
                />
            </View>
            <FieldMessage error={errors.rounds?.message ?? errors.extraReps?.message} />
            {carriedRounds > 0 && (
                <Button
                    tone="tonal"
                    label={`Make it ${formatCount(carriedRounds, 'more round')} + ${remainingReps}`}
                    onPress={carryRounds}
                />
            )}
            <StopPicker
                lines={workout.lines}
                roundReps={extraReps}
                onChange={(reps) => setCount('extraReps', reps)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    fields: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
    plus: { marginBottom: 25 },
});
