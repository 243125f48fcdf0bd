const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/system/'],
  // @noble/hashes ships only ES modules, so Babel must transform it too.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@noble|'),
  ),
};

/** Runs the screen tests (`*.test.tsx`) under the Jest preset of `platform`. */
function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setUpScreenTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedOptions, displayName: 'node', testMatch: ['**/*.test.ts'] },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
