// metro.config.js inlines this value in release bundles. Debug bundles read it at run time.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
