const UNCOMPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@iternio',
  'd3-',
  'standard-navigation',
];

/** Runs the app's tests with one platform's module resolution and `Platform.OS`. */
function createAppProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`],
    clearMocks: true,
  };
}

// A phone far from Trabzon, so that a time formatted in the phone's zone fails its test.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  projects: [
    createAppProject('ios'),
    createAppProject('android'),
    { displayName: 'native', roots: ['<rootDir>/test/native'] },
  ],
  // The first test of a file also compiles the screens that it opens.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
