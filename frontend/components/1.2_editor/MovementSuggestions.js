import { ScrollView } from 'react-native';
import suggestMovements from '../../../domain/coach/suggestMovements';
import layout from '../../theme/layout';
import Chip from '../common/Chip';

const SUGGESTION_COUNT = 8;

export default function MovementSuggestions({ text, onSelect }) {
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={layout.row}
        >
            {suggestMovements(text, SUGGESTION_COUNT).map((suggestion) => (
                <Chip
                    key={suggestion.name}
                    role="button"
                    isSelected
                    label={suggestion.name}
                    onPress={() => onSelect(suggestion)}
                />
            ))}
        </ScrollView>
    );
}
