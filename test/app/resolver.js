const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Like Metro, prefers a package's "react-native" entry point, whose worklets Babel can compile.
function selectNativeEntry(manifest) {
  return typeof manifest['react-native'] === 'string'
    ? {...manifest, main: manifest['react-native']}
    : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, {
        ...workletOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectNativeEntry,
      }),
  });
