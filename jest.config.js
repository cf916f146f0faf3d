const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Set here, before any worker starts: inside a test, assigning `TZ` has no effect.
process.env.TZ = 'Europe/Istanbul';

const [untransformedPackages, ...untransformedPlugins] = transformIgnorePatterns;

const sharedOptions = {
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' },
  // These packages ship ES modules or uncompiled worklets.
  transformIgnorePatterns: [
    untransformedPackages.replace('(?!(', '(?!(uuid|@shopify/flash-list|@gorhom/|'),
    ...untransformedPlugins,
  ],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/**/*.native.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-setup.ts'],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.native\\.test\\.ts$', '<rootDir>/test/(integration|native-build)/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    { ...sharedOptions, displayName: 'integration', testMatch: ['<rootDir>/test/integration/**/*.test.ts'] },
    {
      ...sharedOptions,
      displayName: 'native-build',
      testMatch: ['<rootDir>/test/native-build/*.test.ts'],
      globalSetup: '<rootDir>/test/support/native-build-setup.ts',
    },
  ],
};
