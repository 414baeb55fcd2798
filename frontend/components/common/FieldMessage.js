import { StyleSheet } from 'react-native';
import AppText from './AppText';
import useAnnouncement from './useAnnouncement';

/** Shows `error` if there is one, otherwise `hint`. */
export default function FieldMessage({ error, hint }) {
    useAnnouncement(error);
    if (!error && !hint) return null;
    return (
        <AppText
            variant="caption"
            color={error ? 'danger' : 'textSecondary'}
            role={error ? 'alert' : undefined}
            style={styles.message}
        >
            {error ?? hint}
        </AppText>
    );
}

const styles = StyleSheet.create({
    message: { paddingHorizontal: 4 },
});
