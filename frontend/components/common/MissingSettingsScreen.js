import * as SplashScreen from 'expo-splash-screen';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect } from 'react';
import useAppFonts from '../../platform/useAppFonts';
import StateMessage from './StateMessage';

export default function MissingSettingsScreen({ names }) {
    const areFontsReady = useAppFonts();
    useEffect(() => SplashScreen.hide(), []);
    if (!areFontsReady) return null;
    return (
        <StateMessage
            icon={Settings}
            title="This build has no settings"
            message={`Set ${names.join(', ')} in .env and build again.`}
        />
    );
}
