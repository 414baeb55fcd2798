import { View } from 'react-native';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';

export default function Disc({ size, color, ...viewProps }) {
    const shape = { width: size, height: size, borderRadius: size / 2 };
    return (
        <View style={[layout.centered, shape, { backgroundColor: colors[color] }]} {...viewProps} />
    );
}
