import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AMRAP, FORMAT_LABELS } from '../../../domain/workouts/constants';
import { inferRoundCount } from '../../../domain/workouts/form/workoutFormSchema';
import layout from '../../theme/layout';
import ChoiceChips from '../common/ChoiceChips';
import FormField from '../common/FormField';
import SectionHeading from '../common/SectionHeading';

export default function FormatFields({ control }) {
    const { field: format } = useController({ control, name: 'format', rules: { deps: 'lines' } });
    const impliedRounds = useWatch({ control, name: 'lines', compute: inferRoundCount });
    const isAmrap = format.value === AMRAP;
    return (
        <>
            <SectionHeading title="Format" />
            <ChoiceChips
                label="Format"
                options={FORMAT_LABELS}
                value={format.value}
                onChange={format.onChange}
            />
            <View style={layout.topAlignedRow}>
                <FormField
                    control={control}
                    name="duration"
                    label={isAmrap ? 'Length (min)' : 'Time cap (min)'}
                    inputMode="decimal"
                    selectTextOnFocus
                    style={layout.fill}
                />
                {!isAmrap && (
                    <FormField
                        control={control}
                        name="rounds"
                        rules={{ deps: 'lines' }}
                        label="Rounds"
                        placeholder={String(impliedRounds)}
                        inputMode="numeric"
                        style={layout.fill}
                    />
                )}
            </View>
        </>
    );
}
