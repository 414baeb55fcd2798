const SETTINGS = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-chalkoff',
    EXPO_PUBLIC_LINK_HOST: 'chalkoff.example',
};

// The modules under test read their settings on import, so each test loads its own copies.
beforeEach(() => {
    jest.resetModules();
    Object.assign(process.env, SETTINGS);
});

describe('index.js', () => {
    const App = jest.fn(() => null);

    async function renderEntry() {
        jest.doMock('../../App', () => App);
        const { AppRegistry } = require('react-native');
        const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
        require('../../index');

        const [, getRootComponent] = registerComponent.mock.lastCall;
        const { renderAsync } = require('@testing-library/react-native/pure');
        return renderAsync(require('react').createElement(getRootComponent()));
    }

    test('names the missing setting', async () => {
        const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
        delete process.env.EXPO_PUBLIC_LINK_HOST;
        const view = await renderEntry();

        expect(view.queryByText(/^Set EXPO_PUBLIC_LINK_HOST in \.env/)).not.toBeNull();
        expect(logError.mock.calls).toEqual([
            ['Missing environment variables: EXPO_PUBLIC_LINK_HOST.'],
        ]);
    });

    test('hands App the link origin and no dev service', async () => {
        await renderEntry();

        expect(App.mock.lastCall[0]).toEqual({
            services: { linkOrigin: 'https://chalkoff.example' },
        });
    });

    test('makes Auth restore the sign-in from AsyncStorage', async () => {
        await renderEntry();
        await require('../../backend/firebaseApp').getClient().auth.authStateReady();

        expect(require('@react-native-async-storage/async-storage').getItem).toHaveBeenCalledWith(
            'firebase:authUser:test-key:[DEFAULT]',
        );
    });
});

describe('app.config.js', () => {
    const loadConfig = () => require('../../app.config').default;

    test('declares the chalkoff scheme', () => {
        expect(loadConfig().scheme).toBe('chalkoff');
    });

    test('associates the link host on iOS', () => {
        expect(loadConfig().ios.associatedDomains).toEqual(['applinks:chalkoff.example']);
    });

    test('claims only duel links on Android', () => {
        expect(loadConfig().android.intentFilters).toEqual([
            {
                action: 'VIEW',
                autoVerify: true,
                category: ['BROWSABLE', 'DEFAULT'],
                data: [{ scheme: 'https', host: 'chalkoff.example', pathPrefix: '/d/' }],
            },
        ]);
    });

    test('does not ask for the microphone', () => {
        expect(loadConfig().plugins).toContainEqual([
            'expo-audio',
            expect.objectContaining({ microphonePermission: false, recordAudioAndroid: false }),
        ]);
    });

    test('keeps the sign-in out of Android backups', () => {
        expect(loadConfig().android.allowBackup).toBe(false);
    });
});
