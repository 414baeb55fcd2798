import { useNavigation } from '@react-navigation/native';
import { prepareSounds } from '../../platform/sounds';

export default function useEnterLobby(shareCode) {
    const navigation = useNavigation();
    return () => {
        prepareSounds();
        navigation.navigate('LiveLobby', { shareCode }, { pop: true });
    };
}
