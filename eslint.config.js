import { includeIgnoreFile } from '@eslint/compat';
import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier/flat';
import globals from 'globals';
import path from 'node:path';

const APP_FILES = ['index.js', 'App.js', 'frontend/**', 'backend/**'];
const NODE_FILES = ['functions/**', 'scripts/**', 'test/**', 'dev/**', '*.config.js', '**/*.cjs'];

const FIREBASE_IMPORTS = {
    regex: '^(firebase|@firebase|firebase-admin|firebase-functions)(/|$)',
    message: 'Only backend/, functions/ and the entries import Firebase.',
};
const REACT_IMPORTS = {
    regex: '^(react|expo|zustand|@react|node:)',
    message: 'domain/ is pure: it imports no UI or platform module.',
};
const OVERSIZED_IMPORTS = {
    regex: '^(lucide-react-native|react-native-svg|@expo-google-fonts/\\w+)$',
    message: 'Import a single icon or font weight by its subpath.',
};

const IMPORT_ZONES = [
    { target: './domain', from: ['./frontend', './backend', './functions'] },
    { target: './backend', from: ['./frontend', './functions'] },
    { target: './frontend', from: ['./functions'] },
    { target: './functions', from: ['./backend'] },
    { target: './functions', from: './frontend', except: ['./theme', './components'] },
    {
        target: [
            './index.js',
            './App.js',
            './frontend',
            './backend',
            './domain',
            './functions',
            './scripts',
        ],
        from: ['./dev', './test'],
    },
];

export default defineConfig([
    includeIgnoreFile(path.join(import.meta.dirname, '.gitignore')),
    expoConfig,
    prettierConfig,
    {
        rules: {
            'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            curly: ['error', 'multi-line'],
            'no-shadow': 'error',
            'prefer-const': 'error',
        },
    },
    { files: NODE_FILES, languageOptions: { globals: globals.node } },
    { files: ['test/**'], languageOptions: { globals: globals.jest } },
    {
        files: ['App.js', 'frontend/**'],
        rules: {
            'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS, OVERSIZED_IMPORTS] }],
        },
    },
    {
        // Browser APIs belong in .web.js files, which phone bundles never include.
        files: [...APP_FILES, 'domain/**'],
        ignores: ['**/*.web.js'],
        rules: {
            'no-restricted-globals': [
                'error',
                'window',
                'document',
                'navigator',
                'location',
                'localStorage',
                'sessionStorage',
            ],
        },
    },
    {
        files: ['domain/**'],
        rules: {
            'import/extensions': ['error', 'ignorePackages'],
            'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS, REACT_IMPORTS] }],
            'no-restricted-properties': [
                'error',
                { object: 'Date', property: 'now', message: 'Take `now` as a parameter.' },
                { object: 'Math', property: 'random', message: 'Take `random` as a parameter.' },
            ],
        },
    },
]);
