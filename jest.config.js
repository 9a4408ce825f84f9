const [expoAllowlistPattern, ...otherIgnorePatterns] = require('jest-expo/jest-preset').transformIgnorePatterns;

/** Packages that ship only ES modules, beyond those that jest-expo already transforms. */
const ES_MODULE_PACKAGES = [
  'mingo',
  'bible-passage-reference-parser',
  '@shopify/flash-list',
  'stemmer',
  '@bjorn3/browser_wasi_shim',
  'mpg123-decoder',
  '@wasm-audio-decoders',
  'simple-yenc',
];

// A zone with daylight saving time. Workers inherit it; inside a test, setting TZ has no effect.
process.env.TZ = 'America/New_York';

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/generated/'],
  setupFiles: ['<rootDir>/test/set-up-console.ts'],
  transformIgnorePatterns: [
    expoAllowlistPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherIgnorePatterns,
  ],
};

const createPlatformProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // The preset's own transform, with React Compiler turned on as it is in the app's bundles.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/set-up-screen-tests.ts'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    // expo-router's test library installs Reanimated's mock, which lacks functions that other libraries call.
    '^react-native-reanimated/mock$': '<rootDir>/test/actual-reanimated.ts',
  },
  // `renderRouter` turns fake timers on. RxDB needs the real task queues.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
});

module.exports = {
  globalSetup: '<rootDir>/test/build-sample-database.ts',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,pipeline,plugins,benchmarks}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
