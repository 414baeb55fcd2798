import { useEffect, useEffectEvent } from 'react';

/** Calls `onPress` for the Space key while `isEnabled`, instead of activating the focused button. */
export default function useSpaceKey(isEnabled, onPress) {
    const handleKey = useEffectEvent((event) => {
        if (event.code !== 'Space') return;
        event.preventDefault();
        event.stopPropagation();
        if (event.type === 'keydown' && !event.repeat) onPress();
    });

    useEffect(() => {
        if (!isEnabled) return undefined;
        const controller = new AbortController();
        for (const type of ['keydown', 'keyup']) {
            window.addEventListener(type, handleKey, { capture: true, signal: controller.signal });
        }
        return () => controller.abort();
    }, [isEnabled]);
}
