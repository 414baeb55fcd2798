import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import formatDurationWithUnits from '../../../domain/time/formatDurationWithUnits';
import { AMRAP, FORMAT_LABELS } from '../../../domain/workouts/constants';
import parseWorkoutDuration from '../../../domain/workouts/form/parseWorkoutDuration';
import { inferRoundCount } from '../../../domain/workouts/form/workoutFormSchema';
import layout from '../../theme/layout';
import ChoiceChips from '../common/ChoiceChips';
import FormField from '../common/FormField';
import SectionHeading from '../common/SectionHeading';

// Shows how a length other than whole minutes was read.
function describeDuration(text) {
    const { seconds = 0 } = parseWorkoutDuration(text);
    return seconds % 60 === 0 ? undefined : formatDurationWithUnits(seconds);
}

export default function FormatFields({ control }) {
    const { field: format } = useController({ control, name: 'format', rules: { deps: 'lines' } });
    const impliedRounds = useWatch({ control, name: 'lines', compute: inferRoundCount });
    const durationText = useWatch({ control, name: 'duration' });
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
                    hint={describeDuration(durationText)}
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
