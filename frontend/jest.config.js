const {availableParallelism} = require('node:os');

// These packages ship untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@flyerhq',
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

// iOS repeats only the tests of the whole app and of code that differs by platform.
const TEST_PATTERNS_BY_PLATFORM = {
  android: ['**/*'],
  ios: [
    'app/app',
    'device/*',
    'emergency/banner',
    'medications/phoneReminders',
  ],
};

module.exports = {
  // The default leaves one of two cores idle.
  maxWorkers: Math.min(availableParallelism(), 4),
  // With an empty cache, the first render transforms most of React Native, which takes minutes on a busy host.
  testTimeout: 300_000,
  projects: Object.entries(TEST_PATTERNS_BY_PLATFORM).map(
    ([platform, patterns]) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: patterns.map(
        pattern => `<rootDir>/test/${pattern}.test.ts?(x)`,
      ),
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
      transformIgnorePatterns: [
        `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ],
    }),
  ),
};
