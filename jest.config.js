const createTransform = (babelOptions) => ({
    '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], ...babelOptions }],
});

// These packages publish only ES modules or untranspiled source.
const TRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    'expo',
    '@expo',
    '@freakycoder',
    '@gorhom',
    '@noble',
    'lucide-react-native',
    'nanoid',
    'p-map',
    'standard-navigation',
];
// The LED font, and the parts of Firebase that are ES modules under React Native.
const TRANSPILED_PHONE_PACKAGES = [
    ...TRANSPILED_PACKAGES,
    'dseg',
    'firebase/',
    '@firebase/(?!auth/)',
];

const createIgnorePatterns = (packages) => [`/node_modules/(?!${packages.join('|')})`];

const sharedConfig = {
    transform: createTransform(),
    transformIgnorePatterns: createIgnorePatterns(TRANSPILED_PACKAGES),
    modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache|functions/lib)/'],
};

function createNodeProject(name) {
    return {
        ...sharedConfig,
        displayName: name,
        testEnvironment: 'node',
        testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
        setupFiles: [
            '<rootDir>/dev/runner/environment.js',
            '<rootDir>/test/support/seedPropertyTests.js',
        ],
    };
}

function createScreenProject(platform) {
    return {
        ...sharedConfig,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        transform: createTransform({
            // As in the preset's own transform: Expo inlines `platform` as process.env.EXPO_OS.
            caller: { name: 'metro', bundler: 'jest', platform },
            plugins: ['@babel/plugin-transform-dynamic-import'],
        }),
        transformIgnorePatterns: createIgnorePatterns(TRANSPILED_PHONE_PACKAGES),
        testMatch: ['<rootDir>/test/screens/**/*.test.js'],
        fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-12T12:00:00Z') },
        clearMocks: true,
        setupFilesAfterEnv: [
            '<rootDir>/test/screens/support/mockNativeModules.js',
            '<rootDir>/test/screens/support/mockBackendModules.js',
        ],
    };
}

export default {
    // The default leaves one worker on two cores.
    maxWorkers: '100%',
    testTimeout: 60000,
    projects: [
        ...['domain', 'rules', 'functions'].map(createNodeProject),
        ...['ios', 'android'].map(createScreenProject),
    ],
};
