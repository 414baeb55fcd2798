import { View } from 'react-native';
import layout from '../../theme/layout';
import Chip from './Chip';

/** `options` maps each value to its label. */
export default function ChoiceChips({ label, options, value, onChange }) {
    return (
        <View role="radiogroup" aria-label={label} style={layout.wrappingRow}>
            {Object.entries(options).map(([optionValue, optionLabel]) => (
                <Chip
                    key={optionValue}
                    role="radio"
                    label={optionLabel}
                    isSelected={optionValue === value}
                    onPress={() => onChange(optionValue)}
                />
            ))}
        </View>
    );
}
