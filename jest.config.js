const UNTRANSPILED_PACKAGES = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  // The first test of a file includes transpiling React Native on a cold cache.
  testTimeout: 120000,
};
