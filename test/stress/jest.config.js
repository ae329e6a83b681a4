const path = require('node:path');
const baseConfig = require('../../jest.config');

const rootDir = path.resolve(__dirname, '../..');

function deriveProject(displayName, fileNamePattern) {
  return {
    ...baseConfig.projects.find(project => project.displayName === displayName),
    rootDir,
    testMatch: [`<rootDir>/test/stress/${fileNamePattern}`],
  };
}

module.exports = {
  ...baseConfig,
  rootDir,
  // The load of one file would make the requests of another time out.
  maxWorkers: 1,
  testTimeout: 300_000,
  projects: [deriveProject('functions', '*.test.ts'), deriveProject('android', '*.test.tsx')],
};
