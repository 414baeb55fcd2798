import { registerRootComponent } from 'expo';
import App from './App';
import { initializeBackend } from './backend/firebaseApp';
import MissingSettingsScreen from './frontend/components/common/MissingSettingsScreen';

// Expo inlines a variable only where it is named in full.
const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_LINK_HOST: process.env.EXPO_PUBLIC_LINK_HOST,
};
const missingNames = Object.keys(settings).filter((name) => !settings[name]);

if (missingNames.length > 0) {
    console.error(`Missing environment variables: ${missingNames.join(', ')}.`);
    registerRootComponent(() => <MissingSettingsScreen names={missingNames} />);
} else {
    initializeBackend({
        config: {
            apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
            projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        },
    });
    const services = { linkOrigin: `https://${settings.EXPO_PUBLIC_LINK_HOST}` };
    registerRootComponent(() => <App services={services} />);
}
