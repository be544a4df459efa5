const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/test/support/native-view-mocks.js'],
  testMatch,
});

const unitTests = '<rootDir>/{src,scripts,dev,plugins}/**/*.test.{ts,tsx}';
const acceptanceTests = '<rootDir>/test/acceptance/**/*.test.tsx';

module.exports = {
  projects: [
    createProject('ios', [unitTests, acceptanceTests]),
    createProject('android', [acceptanceTests]),
  ],
  // The first screen test of a file loads every route, and transforms them if the cache is cold.
  testTimeout: 120_000,
  maxWorkers: '100%',
  // A worker's heap grows with each screen test file.
  workerIdleMemoryLimit: '1500MB',
};
