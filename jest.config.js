const ES_MODULE_PACKAGES = ['p-map', 'p-retry', 'p-timeout', 'is-network-error'];
const APP_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@?firebase',
  '@gorhom',
  '@shopify',
  'react-error-boundary',
  'react-freeze',
];

function ignoreAllExcept(packagePrefixes) {
  return [`node_modules/(?!${packagePrefixes.join('|')})`];
}

const nodeProject = {
  testEnvironment: 'node',
  transformIgnorePatterns: ignoreAllExcept(ES_MODULE_PACKAGES),
};
const emulatorProject = {...nodeProject, setupFiles: ['./test/support/emulatorEnvironment.ts']};

function createAppProject(platform, testPathIgnorePatterns) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns,
    resolver: './test/app/resolver.js',
    transform: {
      '^.+\\.(js|ts|tsx)$': ['babel-jest', {caller: {name: 'metro', bundler: 'metro', platform}}],
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: ignoreAllExcept([...ES_MODULE_PACKAGES, ...APP_PACKAGES]),
    setupFiles: [
      './test/app/setupNetwork.js',
      'jest-expo/src/preset/setup.js',
      './test/app/setupLibraries.js',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  globalSetup: './test/app/globalSetup.js',
  // Firestore's long polls would keep Jest alive for another 45 s.
  forceExit: true,
  // Tests spend much of their time waiting for the emulators, so no core is kept free.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    {...nodeProject, displayName: 'domain', testMatch: ['<rootDir>/domain/**/*.test.ts']},
    {...emulatorProject, displayName: 'rules', testMatch: ['<rootDir>/test/rules/**/*.test.ts']},
    {
      ...emulatorProject,
      displayName: 'functions',
      testMatch: ['<rootDir>/(functions|admin|dev|scripts|bench)/**/*.test.ts'],
    },
    createAppProject('android', ['\\.ios\\.test']),
    // Screens have no platform-specific code, so they run under one preset only.
    createAppProject('ios', ['\\.android\\.test', '/src/screens/']),
  ],
};
