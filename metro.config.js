const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro's cache would otherwise keep the address that an earlier build inlined.
config.cacheVersion += process.env.EXPO_PUBLIC_AUTH_URL ?? '';

module.exports = config;
