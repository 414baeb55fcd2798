import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { showDialog } from '../stores/dialogStore';
import { showToast } from '../stores/toastStore';

// A browser rejects with these when its share sheet is dismissed or is already open.
const IGNORED_ERROR_NAMES = ['AbortError', 'InvalidStateError'];

async function copyMessage(message) {
    if (await setStringAsync(message)) {
        showToast({ title: 'Copied', message: 'Paste it into your group chat.' });
    } else {
        showDialog({ title: 'Copy this into your group chat', message, cancelLabel: 'Close' });
    }
}

/** Opens the system share sheet with `message`, or copies it where there is no share sheet. */
export default async function shareMessage(message) {
    try {
        await Share.share({ message });
    } catch (error) {
        if (!IGNORED_ERROR_NAMES.includes(error.name)) await copyMessage(message);
    }
}
