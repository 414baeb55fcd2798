import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import useServices from '../hooks/useServices';
import savePreferences, { sendUnsentPreferences } from '../stores/savePreferences';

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
        sendUnsentPreferences();
        // dayjs returns -0 for UTC, which Firestore would store as a double.
        saveIfChanged('utcOffsetMin', dayjs().utcOffset() || 0);
    }, []);

    useEffect(() => {
        if (!notifier || !profile.notifyEnabled) return undefined;
        let isActive = true;
        notifier.register().then(
            (pushToken) => isActive && saveIfChanged('pushToken', pushToken),
            (error) => console.warn('Notifier.register() failed.', error),
        );
        return () => {
            isActive = false;
        };
    }, [notifier, profile.notifyEnabled]);
}
