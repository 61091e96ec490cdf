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

// The API layer has no platform-specific code, so one preset runs its tests.
const PLATFORM_NEUTRAL_TESTS = ['<rootDir>/test/api/'];

module.exports = {
  // The default leaves one of two cores idle.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first render of a suite transforms React Native's lazily required modules.
  testTimeout: 60_000,
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    testPathIgnorePatterns: platform === 'ios' ? PLATFORM_NEUTRAL_TESTS : [],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
  })),
};
