import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import formatDuration from '../../../domain/time/formatDuration';
import { FOR_TIME } from '../../../domain/workouts/constants';
import { describeFormat } from '../../../domain/workouts/describeWorkout';
import { TOP_BAR_HEIGHT } from '../../hooks/clock/useClockArea';
import { prepareSounds } from '../../platform/sounds';
import { useDeviceStore } from '../../stores/persistence/persistedStores';
import layout from '../../theme/layout';
import IconButton from '../common/IconButton';
import ClockText from './ClockText';

function toggleMute() {
    prepareSounds();
    useDeviceStore.setState(({ isMuted }) => ({ isMuted: !isMuted }));
}

export default function ClockTopBar({ workout, scale, onClose }) {
    const isMuted = useDeviceStore((state) => state.isMuted);
    const cap = workout.format === FOR_TIME ? ` · cap ${formatDuration(workout.durationSec)}` : '';
    return (
        <View
            style={[layout.row, { height: TOP_BAR_HEIGHT * scale, paddingHorizontal: 6 * scale }]}
        >
            <IconButton icon={X} label="Leave the clock" color="textInverse" onPress={onClose} />
            <ClockText
                role="heading"
                size={15 * scale}
                align="center"
                numberOfLines={1}
                style={layout.fill}
            >{`${workout.title} · ${describeFormat(workout)}${cap}`}</ClockText>
            <IconButton
                icon={isMuted ? VolumeOff : Volume2}
                label={isMuted ? 'Turn sound on' : 'Turn sound off'}
                color="textInverse"
                onPress={toggleMute}
            />
        </View>
    );
}
