import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import useServices from '../hooks/useServices';
import savePreferences, { sendUnsentPreferences } from '../stores/savePreferences';
import { useSessionStore } from '../stores/sessionStore';

/**
 * Stores this device's UTC offset and notification token on `profile`. Neither write reacts to the
 * stored value, so two devices on one account cannot overwrite each other in a loop.
 */
export default function useDeviceRegistration(profile) {
    const { notifier } = useServices();
    const saveIfChanged = useEffectEvent((field, value) => {
        if (profile[field] !== value) savePreferences({ [field]: value });
    });

    useEffect(() => {
        // dayjs returns -0 for UTC, which Firestore would store as a double.
        const saveUtcOffset = () => saveIfChanged('utcOffsetMin', dayjs().utcOffset() || 0);
        sendUnsentPreferences();
        saveUtcOffset();
        // The process can outlive a flight or a daylight saving change.
        const subscription = AppState.addEventListener('change', saveUtcOffset);
        return () => subscription.remove();
    }, []);

    useEffect(() => {
        if (!notifier || !profile.notifyEnabled) return undefined;
        let isActive = true;
        notifier.register().then(
            (pushToken) => {
                if (!isActive) return;
                useSessionStore.setState({ pushToken });
                saveIfChanged('pushToken', pushToken);
            },
            (error) => console.warn('Notifier.register() failed.', error),
        );
        return () => {
            isActive = false;
        };
    }, [notifier, profile.notifyEnabled]);
}
