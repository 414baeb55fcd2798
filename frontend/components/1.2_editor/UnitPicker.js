import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import parseLineAmount from '../../../domain/input/parseLineAmount';
import { showDialog } from '../../stores/dialogStore';
import layout from '../../theme/layout';
import { colors, radii } from '../../theme/tokens';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const UNIT_LABELS = { reps: 'Reps', cal: 'Calories', m: 'Metres', sec: 'Seconds held' };

/** Shows the unit in effect: one typed in `amountText` overrides the chosen `value`. */
export default function UnitPicker({ label, amountText, value, onChange }) {
    const effectiveUnit = parseLineAmount(amountText, value)?.unit ?? value;

    async function chooseUnit() {
        const choices = Object.entries(UNIT_LABELS).map(([unit, unitLabel]) => ({
            value: unit,
            label: unitLabel,
            tone: unit === effectiveUnit ? 'primary' : 'tonal',
        }));
        const chosenUnit = await showDialog({ title: 'Measured in', choices });
        if (chosenUnit) onChange(chosenUnit);
    }

    return (
        <Touchable
            aria-label={`${label}: ${effectiveUnit}`}
            onPress={chooseUnit}
            style={[styles.picker, layout.centered]}
        >
            <AppText variant="label" color="action">
                {effectiveUnit}
            </AppText>
            <ChevronDown size={14} color={colors.action} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    picker: {
        minHeight: 48,
        flexDirection: 'row',
        gap: 2,
        borderRadius: radii.field,
        backgroundColor: colors.actionTint,
    },
});
