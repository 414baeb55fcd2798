import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';

/** Applies the top and side insets. The bottom inset belongs to the ActionBar or the tab bar. */
export default function Screen({ color = 'page', children }) {
    const { top, left, right } = useSafeAreaInsets();
    const padding = { paddingTop: top, paddingLeft: left, paddingRight: right };
    return (
        <View style={[layout.fill, padding, { backgroundColor: colors[color] }]}>{children}</View>
    );
}
