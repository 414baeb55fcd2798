const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Transformed files hold inlined EXPO_PUBLIC_ values, which Metro's cache key otherwise ignores.
config.cacheVersion = JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

module.exports = config;
