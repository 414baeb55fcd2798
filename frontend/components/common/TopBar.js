import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import layout from '../../theme/layout';
import { sizes } from '../../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

/** `children` is an optional trailing IconButton. */
export default function TopBar({ title, children }) {
    const navigation = useNavigation();

    function goBack() {
        // A second tap during the transition would otherwise pop the next screen as well.
        if (navigation.isFocused()) navigation.goBack();
    }

    return (
        <View style={[layout.column, layout.row, styles.bar]}>
            <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
            <AppText role="heading" align="center" numberOfLines={1} style={layout.fill}>
                {title}
            </AppText>
            <View style={styles.trailing}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { minHeight: 56, paddingHorizontal: 6 },
    trailing: { width: sizes.touchTarget },
});
