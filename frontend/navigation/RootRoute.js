import ChooseName from '../screens/0.2_ChooseName';
import Welcome from '../screens/0_Welcome';
import { useSessionStatus } from '../stores/sessionStore';
import MainTabs from './MainTabs';

/** The bottom of the stack. One route for every session status keeps an open duel mounted. */
export default function RootRoute({ navigation }) {
    const status = useSessionStatus();
    if (status === 'ready') return <MainTabs />;
    return status === 'signedOut' ? <Welcome navigation={navigation} /> : <ChooseName />;
}
