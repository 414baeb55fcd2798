import { openDuelScreen } from '../../navigation/duelNavigation';
import { prepareSounds } from '../../platform/sounds';

export default function useEnterLobby(shareCode) {
    return () => {
        prepareSounds();
        openDuelScreen('LiveLobby', shareCode);
    };
}
