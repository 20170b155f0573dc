const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages whose React Native entry point is an ES module, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
  // A file's first test also pays for loading the components it renders.
  testTimeout: 60_000,
};
