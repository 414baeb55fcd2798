import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { EQUIPMENT } from '../../../domain/workouts/constants';
import formatEquipment from '../../../domain/workouts/formatEquipment';
import toggleEquipment from '../../../domain/workouts/toggleEquipment';
import layout from '../../theme/layout';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Sheet from '../common/Sheet';

export default function EquipmentSheet({ equipment, onChange, onClose }) {
    return (
        <Sheet title="What do you have?" onClose={onClose}>
            <View style={layout.wrappingRow}>
                {EQUIPMENT.map((item) => (
                    <Chip
                        key={item}
                        role="checkbox"
                        label={formatEquipment(item)}
                        icon={equipment.includes(item) ? Check : Plus}
                        isSelected={equipment.includes(item)}
                        onPress={() => onChange(toggleEquipment(equipment, item))}
                    />
                ))}
            </View>
            <AppText variant="caption" color="textSecondary" align="center">
                Bodyweight movements are always allowed.
            </AppText>
        </Sheet>
    );
}
