import 'react-native-gesture-handler/jestSetup';

jest.mock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// These packages publish no mock that a test can observe.
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-keep-awake');
jest.mock('expo-linking', () => ({
    ...jest.requireActual('expo-linking'),
    getLinkingURL: jest.fn(),
    clearInitialURL: jest.fn(),
}));
jest.mock('expo-network');
jest.mock('expo-splash-screen');

// A native build embeds the app config, from which expo-linking reads the scheme.
jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: { executionEnvironment: 'bare', expoConfig: require('../../../app.config').default },
}));

// The preset maps every asset to the same id, which would make the sounds indistinguishable.
jest.mock('../../../assets/sounds/countdown.wav', () => 'countdown');
jest.mock('../../../assets/sounds/start.wav', () => 'start');
jest.mock('../../../assets/sounds/halfway.wav', () => 'halfway');
jest.mock('../../../assets/sounds/lastMinute.wav', () => 'lastMinute');
jest.mock('../../../assets/sounds/end.wav', () => 'end');

// Lets a test drop the stores' memory, as the end of the process does.
jest.mock('zustand', () => require('./mockZustand'));
