import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import describeRequestCaveat from '../../../domain/coach/describeRequestCaveat';
import { MAX_COACH_DURATION_MIN, MIN_COACH_DURATION_MIN } from '../../../domain/limits';
import { FORMAT_LABELS } from '../../../domain/workouts/constants';
import formatEquipment from '../../../domain/workouts/formatEquipment';
import layout from '../../theme/layout';
import Chip from '../common/Chip';
import ChoiceChips from '../common/ChoiceChips';
import createRange from '../common/createRange';
import Notice from '../common/Notice';
import SectionHeading from '../common/SectionHeading';
import Stepper from '../common/Stepper';
import TextButton from '../common/TextButton';
import EquipmentSheet from './EquipmentSheet';

const EMPHASIS_LABELS = { cardio: 'Cardio', heavy: 'Heavy', bodyweight: 'Bodyweight' };
const MINUTE_STEPS = createRange(MIN_COACH_DURATION_MIN, MAX_COACH_DURATION_MIN);

export default function CoachRequestFields({ request, onChange }) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const openSheet = () => setIsSheetOpen(true);
    return (
        <>
            <SectionHeading title="Equipment">
                <TextButton label="Change" onPress={openSheet} />
            </SectionHeading>
            <View style={layout.wrappingRow}>
                {request.equipment.map((item) => (
                    <Chip
                        key={item}
                        role="button"
                        isSelected
                        label={formatEquipment(item)}
                        onPress={openSheet}
                    />
                ))}
            </View>
            <SectionHeading title="Emphasis" />
            <ChoiceChips
                label="Emphasis"
                options={EMPHASIS_LABELS}
                value={request.emphasis}
                onChange={(emphasis) => onChange({ emphasis })}
            />
            <Notice message={describeRequestCaveat(request)} />
            <SectionHeading title="Format and length" />
            <View style={[layout.wrappingRow, styles.lastRow]}>
                <ChoiceChips
                    label="Format"
                    options={FORMAT_LABELS}
                    value={request.format}
                    onChange={(format) => onChange({ format })}
                />
                <Stepper
                    label="length"
                    steps={MINUTE_STEPS}
                    value={request.durationSec / 60}
                    formatValue={(minutes) => `${minutes} min`}
                    onChange={(minutes) => onChange({ durationSec: minutes * 60 })}
                    style={styles.stepper}
                />
            </View>
            {isSheetOpen && (
                <EquipmentSheet
                    equipment={request.equipment}
                    onChange={(equipment) => onChange({ equipment })}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    lastRow: { marginBottom: 8 },
    stepper: { flexGrow: 1 },
});
