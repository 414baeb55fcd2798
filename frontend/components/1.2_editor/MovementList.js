import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch } from 'react-hook-form';
import { MAX_LINE_COUNT } from '../../../domain/limits';
import { EMPTY_LINE, switchLoadUnit } from '../../../domain/workouts/form/workoutFormValues';
import savePreferences from '../../stores/savePreferences';
import Button from '../common/Button';
import LoadUnitChips from '../common/LoadUnitChips';
import SectionHeading from '../common/SectionHeading';
import MovementFields from './MovementFields';

export default function MovementList({ form }) {
    const { control, getValues, setValue } = form;
    const { fields, append, remove, move, replace } = useFieldArray({ control, name: 'lines' });
    const loadUnit = useWatch({ control, name: 'loadUnit' });
    const isFull = fields.length === MAX_LINE_COUNT;

    function changeLoadUnit(nextUnit) {
        replace(switchLoadUnit(getValues(), nextUnit).lines);
        setValue('loadUnit', nextUnit);
        // The author then reads the duel in the unit they typed.
        savePreferences({ loadUnit: nextUnit });
    }

    return (
        <>
            <SectionHeading title="Movements">
                <LoadUnitChips value={loadUnit} onChange={changeLoadUnit} />
            </SectionHeading>
            {fields.map(({ id }, index) => (
                <MovementFields
                    key={id}
                    form={form}
                    index={index}
                    lineCount={fields.length}
                    loadUnit={loadUnit}
                    onMove={(offset) => move(index, index + offset)}
                    onRemove={() => remove(index)}
                />
            ))}
            <Button
                label={isFull ? `${MAX_LINE_COUNT} movements is the limit` : 'Add movement'}
                tone="tonal"
                leadingIcon={Plus}
                disabled={isFull}
                onPress={() => append(EMPTY_LINE)}
            />
        </>
    );
}
