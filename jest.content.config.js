const { projects } = require('./jest.config');

/** Checks of build output in `generated/`: the full library (test/content) and the release bundles (test/release). */
module.exports = {
  ...projects[0],
  displayName: 'output',
  testMatch: ['<rootDir>/test/{content,release}/**/*.test.ts'],
  testTimeout: 120_000,
};
