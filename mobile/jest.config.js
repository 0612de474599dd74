const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Packages that ship only ES modules, beside those that the preset already transforms. */
const ES_MODULE_PACKAGES = ['lucide-react-native', '@shopify/flash-list'];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [ignorePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testEnvironment: '<rootDir>/tests/support/environment.js',
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: { '\\.mjs$': preset.transform[SOURCE_PATTERN] },
    transformIgnorePatterns: [
      ignorePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/tests/support/globalSetup.mjs',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.mjs',
  testTimeout: 60_000,
  maxWorkers: '50%',
  // On a busy machine, a worker takes longer than the default 500 ms to exit.
  workerGracefulExitTimeout: 5_000,
};
