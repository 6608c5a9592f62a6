module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    moduleNameMapper: { '^~/(.*)$': '<rootDir>/$1' },
  })),
};
