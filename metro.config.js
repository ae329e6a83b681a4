// Expo's Metro configuration needs the Expo CLI: elsewhere its debug source maps fail to build.
const {getDefaultConfig} = require('@react-native/metro-config');

// Expo would replace fetch with one that needs ReadableStream, which only the Expo CLI polyfills.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = getDefaultConfig(__dirname);
