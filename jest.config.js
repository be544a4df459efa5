const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testMatch: ['<rootDir>/{src,scripts,dev,plugins}/**/*.test.{ts,tsx}'],
});

module.exports = { projects: [createProject('ios')] };
