import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';

const MAX_TOAST_COUNT = 3;

/** `placement` is 'top', 'bottom', or 'deferred' to show only urgent toasts for now. */
export const useToastStore = create(() => ({ toasts: [], placement: 'top' }));

export function dismissToast(toast) {
    useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
}

export function dismissAllToasts() {
    useToastStore.setState({ toasts: [] });
}

/** Shows `{ title, message, leading, onPress, isUrgent }`, replacing a toast with the same title. */
export function showToast(content) {
    const toast = { ...content, id: nanoid() };
    useToastStore.setState(({ toasts }) => ({
        toasts: [...toasts.filter(({ title }) => title !== toast.title), toast].slice(
            -MAX_TOAST_COUNT,
        ),
    }));
}
