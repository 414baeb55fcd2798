import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Touchable from '../components/common/Touchable';
import layout from '../theme/layout';
import { colors, radii, shadows } from '../theme/tokens';

export default function TabBar({ state, descriptors, navigation, insets }) {
    return (
        <View
            role="tablist"
            style={[layout.column, styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}
        >
            {state.routes.map((route, index) => {
                const { tabBarIcon: Icon } = descriptors[route.key].options;
                const isSelected = index === state.index;
                const color = isSelected ? 'action' : 'textSecondary';
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(route.name)}
                        style={[layout.centered, styles.tab]}
                    >
                        <Icon size={24} color={colors[color]} />
                        <AppText variant="tag" color={color}>
                            {route.name}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        paddingTop: 8,
        borderTopLeftRadius: radii.tabBar,
        borderTopRightRadius: radii.tabBar,
        backgroundColor: colors.page,
        boxShadow: shadows.tabBar,
    },
    tab: { flex: 1, minHeight: 54, gap: 2 },
});
