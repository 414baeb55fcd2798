import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks each new `message`. A phone's screen reader does not announce the alert role by itself. */
export default function useAnnouncement(message) {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
