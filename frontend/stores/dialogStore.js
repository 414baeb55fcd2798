import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useDialogStore = create(() => ({ dialog: null }));

export function closeDialog(value) {
    useDialogStore.getState().dialog?.resolve(value);
    useDialogStore.setState({ dialog: null });
}

/** Resolves to the `value` of the chosen `{ value, label, tone }`, or to null when cancelled. */
export function showDialog({ choices = [], cancelLabel = 'Cancel', ...content }) {
    closeDialog(null);
    Keyboard.dismiss();
    return new Promise((resolve) => {
        useDialogStore.setState({ dialog: { ...content, choices, cancelLabel, resolve } });
    });
}

export async function requestConfirmation({ confirmLabel, tone = 'primary', ...dialog }) {
    return (
        (await showDialog({ ...dialog, choices: [{ value: true, label: confirmLabel, tone }] })) ===
        true
    );
}
