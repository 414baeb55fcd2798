import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect } from 'react';
import { removePrerenderedPage } from '../../platform/prerenderedPage';
import Screen from './Screen';
import StateMessage from './StateMessage';

export default function CrashScreen({ resetErrorBoundary }) {
    useEffect(() => {
        removePrerenderedPage();
    }, []);

    return (
        <Screen>
            <StateMessage
                icon={LifeBuoy}
                title="Chalkoff hit a snag"
                message="Your clock is still counting, and any score you entered is saved."
                action={{
                    label: 'Pick up where I was',
                    tone: 'primary',
                    onPress: () => resetErrorBoundary(),
                }}
            />
        </Screen>
    );
}
