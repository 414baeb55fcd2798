import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { switchToDuelScreen } from '../../navigation/duelNavigation';

/** Sends the athlete from a screen that does not apply to them back to the duel. */
export default function RedirectToDuel({ shareCode }) {
    const isFocused = useIsFocused();
    useEffect(() => {
        if (isFocused) switchToDuelScreen('Duel', shareCode);
    }, [isFocused, shareCode]);
    return null;
}
