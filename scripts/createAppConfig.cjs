const APP_ID = process.env.CHALKOFF_APP_ID || 'app.chalkoff';
const LINK_HOSTS = [process.env.EXPO_PUBLIC_LINK_HOST].filter(Boolean);
const CLOCK_BLACK = '#0B0B0C';

/** `assetDirectory` is relative to the Expo project root that uses this config. */
module.exports = function createAppConfig(assetDirectory) {
    return {
        name: 'Chalkoff',
        slug: 'chalkoff',
        version: '1.0.1',
        scheme: 'chalkoff',
        platforms: ['ios', 'android', 'web'],
        // The navigator locks every screen but the clock to portrait.
        orientation: 'default',
        userInterfaceStyle: 'light',
        icon: `${assetDirectory}/icon.png`,
        ios: {
            bundleIdentifier: APP_ID,
            supportsTablet: true,
            associatedDomains: LINK_HOSTS.map((host) => `applinks:${host}`),
            config: { usesNonExemptEncryption: false },
        },
        android: {
            package: APP_ID,
            // A backup would copy the sign-in token and the outbox to another phone.
            allowBackup: false,
            adaptiveIcon: {
                foregroundImage: `${assetDirectory}/adaptive-icon.png`,
                backgroundColor: CLOCK_BLACK,
            },
            intentFilters: LINK_HOSTS.map((host) => ({
                action: 'VIEW',
                autoVerify: true,
                category: ['BROWSABLE', 'DEFAULT'],
                data: [{ scheme: 'https', host, pathPrefix: '/d/' }],
            })),
            // Expo's Android template declares these.
            blockedPermissions: [
                'android.permission.READ_EXTERNAL_STORAGE',
                'android.permission.WRITE_EXTERNAL_STORAGE',
                'android.permission.SYSTEM_ALERT_WINDOW',
            ],
        },
        web: { output: 'single', favicon: `${assetDirectory}/favicon.png` },
        plugins: [
            [
                'expo-audio',
                {
                    microphonePermission: false,
                    recordAudioAndroid: false,
                    enableBackgroundPlayback: false,
                },
            ],
            [
                'expo-splash-screen',
                {
                    image: `${assetDirectory}/adaptive-icon.png`,
                    imageWidth: 280,
                    backgroundColor: CLOCK_BLACK,
                },
            ],
        ],
    };
};
