const { projects } = require('./jest.config');

/** Checks of the full library, which need the source texts and a current `generated/`. */
module.exports = {
  ...projects[0],
  displayName: 'content',
  testMatch: ['<rootDir>/test/content/**/*.test.ts'],
  testTimeout: 120_000,
};
