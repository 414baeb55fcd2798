import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { closeDialog, useDialogStore } from '../../stores/dialogStore';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

export default function DialogHost() {
    const dialog = useDialogStore((state) => state.dialog);
    if (!dialog) return null;

    const { title, message, content, choices, cancelLabel } = dialog;
    const cancelDialog = () => closeDialog(null);
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={title}
            onRequestClose={cancelDialog}
        >
            <View style={[styles.backdrop, layout.centered]}>
                <Card isRaised style={styles.dialog}>
                    <ScrollView contentContainerStyle={layout.stack}>
                        <AppText variant="title" role="heading">
                            {title}
                        </AppText>
                        {message && (
                            <AppText variant="paragraph" color="textSecondary">
                                {message}
                            </AppText>
                        )}
                        {content}
                        <View style={[layout.stack, styles.choices]}>
                            {choices.map(({ value, label, tone }) => (
                                <Button
                                    key={label}
                                    label={label}
                                    tone={tone}
                                    onPress={() => closeDialog(value)}
                                />
                            ))}
                            <Button label={cancelLabel} tone="neutral" onPress={cancelDialog} />
                        </View>
                    </ScrollView>
                </Card>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, padding: 20, backgroundColor: colors.backdrop },
    dialog: { width: '100%', maxWidth: 400, maxHeight: '90%' },
    choices: { marginTop: 8 },
});
