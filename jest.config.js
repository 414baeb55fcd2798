const transform = { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] };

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

const sharedConfig = {
    transform,
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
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
        testMatch: ['<rootDir>/test/screens/**/*.test.js'],
        setupFilesAfterEnv: ['<rootDir>/test/screens/support/mockNativeModules.js'],
    };
}

export default {
    testTimeout: 60000,
    projects: [
        ...['domain', 'rules', 'functions'].map(createNodeProject),
        ...['ios', 'android'].map(createScreenProject),
    ],
};
