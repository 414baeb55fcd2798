import { nanoid } from 'nanoid/non-secure';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 4500;
const MAX_TOAST_COUNT = 3;

export const useToastStore = create(() => ({ toasts: [] }));

export function dismissToast(toast) {
    useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
}

export function dismissAllToasts() {
    useToastStore.setState({ toasts: [] });
}

/** Shows `{ title, message, leading, onPress }`, replacing a toast with the same title. */
export function showToast(content) {
    const toast = { ...content, id: nanoid() };
    useToastStore.setState(({ toasts }) => ({
        toasts: [...toasts.filter(({ title }) => title !== toast.title), toast].slice(
            -MAX_TOAST_COUNT,
        ),
    }));
    AccessibilityInfo.announceForAccessibility(toast.title);
    setTimeout(() => dismissToast(toast), TOAST_DURATION_MS);
}
