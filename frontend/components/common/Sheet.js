import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import SectionHeading from './SectionHeading';
import sheetAppearance from './sheetAppearance';
import TextButton from './TextButton';

/** A modal bottom sheet as tall as its content. Mount it to open it. */
export default function Sheet({ title, onClose, children }) {
    const { top, bottom } = useSafeAreaInsets();
    // The library passes an array to StyleSheet.compose, which takes only two styles.
    const contentStyle = StyleSheet.flatten([
        layout.column,
        styles.content,
        { paddingBottom: bottom + 24 },
    ]);
    const isFocused = useIsFocused();
    return (
        <Modal
            visible={isFocused}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView style={layout.fill}>
                <Pressable
                    role="button"
                    aria-label="Close"
                    style={styles.backdrop}
                    onPress={onClose}
                />
                <BottomSheet
                    {...sheetAppearance}
                    enablePanDownToClose
                    topInset={top + 24}
                    onClose={onClose}
                >
                    <BottomSheetScrollView contentContainerStyle={contentStyle}>
                        <SectionHeading title={title}>
                            <TextButton label="Done" onPress={onClose} />
                        </SectionHeading>
                        {children}
                    </BottomSheetScrollView>
                </BottomSheet>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    content: { gap: 14 },
});
