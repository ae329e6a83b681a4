const {projects, testTimeout} = require('../../jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'domain'),
  displayName: 'sms',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/sms/*.test.ts'],
  testTimeout,
};
