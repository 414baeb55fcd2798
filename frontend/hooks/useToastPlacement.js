import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToastStore } from '../stores/toastStore';

/** Applies the toast store's `placement` while the calling screen is focused. */
export default function useToastPlacement(placement) {
    useFocusEffect(
        useCallback(() => {
            useToastStore.setState({ placement });
            // The next screen can have set its own placement before this one blurs.
            return () =>
                useToastStore.setState((state) =>
                    state.placement === placement ? { placement: 'top' } : state,
                );
        }, [placement]),
    );
}
