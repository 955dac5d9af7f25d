const expoPreset = require('jest-expo/ios/jest-preset');

/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'htmlparser2',
  'entities',
  '@exodus/bytes',
  'dom.*',
  'expo.*',
  '@expo.*',
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

/** Tests that need React Native or Expo modules. Every other test is an engine test. */
const APP_TEST_PATTERNS = ['\\.test\\.tsx$', '/src/adapters/.*\\.test\\.ts$'];

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'engine',
      testRegex: '\\.test\\.ts$',
      testPathIgnorePatterns: APP_TEST_PATTERNS,
      // Packages resolve to the builds that Metro bundles, not to their Node builds.
      testEnvironmentOptions: { customExportConditions: ['react-native'] },
      setupFilesAfterEnv: [
        '<rootDir>/tests/setup/phoneGlobals.ts',
        '<rootDir>/tests/setup/cleanup.ts',
      ],
      moduleNameMapper: { '^better-sqlite3$': '<rootDir>/tests/setup/hostSqlite.js' },
    },
    {
      ...commonOptions,
      displayName: 'app',
      preset: 'jest-expo/ios',
      testRegex: APP_TEST_PATTERNS,
      testMatch: null,
      setupFilesAfterEnv: [
        '<rootDir>/tests/setup/nativeMocks.ts',
        '<rootDir>/tests/setup/cleanup.ts',
      ],
      moduleNameMapper: {
        ...expoPreset.moduleNameMapper,
        '^better-sqlite3$': '<rootDir>/tests/setup/hostSqlite.js',
      },
    },
  ],
};
