const expoPreset = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testEnvironment: '<rootDir>/test/support/environment.js',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/support/native-mocks.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transform: { '\\.(mp3|m4a|wav)$': '<rootDir>/test/support/sound-transformer.js' },
  // nanoid resolves to an ES module, which Babel must compile.
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(nanoid|'),
  ),
  // The first test of a file includes Babel's compilation of the app when the cache is empty.
  testTimeout: 180_000,
};
