import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { closeDialog, useDialogStore } from '../../stores/dialogStore';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

const cancelDialog = () => closeDialog(null);

function Dialog({ title, message, content, choices, cancelLabel }) {
    return (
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
    );
}

/** One Modal serves every dialog: iOS can refuse to present a second while the first is closing. */
export default function DialogHost() {
    const dialog = useDialogStore((state) => state.dialog);
    return (
        <Modal
            visible={dialog !== null}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={dialog?.title}
            onRequestClose={cancelDialog}
        >
            {dialog && <Dialog {...dialog} />}
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, padding: 20, backgroundColor: colors.backdrop },
    dialog: { width: '100%', maxWidth: 400, maxHeight: '90%' },
    choices: { marginTop: 8 },
});
