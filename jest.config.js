const ES_MODULE_PACKAGES = ['p-map', 'p-retry', 'p-timeout', 'is-network-error'];

const nodeProject = {
  testEnvironment: 'node',
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

const emulatorProject = {...nodeProject, setupFiles: ['./test/support/emulatorEnvironment.ts']};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {...nodeProject, displayName: 'domain', testMatch: ['<rootDir>/domain/**/*.test.ts']},
    {...emulatorProject, displayName: 'rules', testMatch: ['<rootDir>/test/rules/**/*.test.ts']},
    {
      ...emulatorProject,
      displayName: 'functions',
      testMatch: ['<rootDir>/(functions|admin|dev|scripts|bench)/**/*.test.ts'],
    },
  ],
};
