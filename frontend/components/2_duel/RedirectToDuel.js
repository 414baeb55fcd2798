import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Sends the athlete from a screen that does not apply to them back to the duel. */
export default function RedirectToDuel({ shareCode }) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    useEffect(() => {
        if (isFocused) navigation.popTo('Duel', { shareCode });
    }, [navigation, isFocused, shareCode]);
    return null;
}
