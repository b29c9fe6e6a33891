const app = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'apps/mobile',
  testMatch: ['<rootDir>/tests/screens/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    app('ios'),
    app('android'),
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/packages/*/tests/*.test.ts',
        '<rootDir>/apps/mobile/tests/node/*.test.ts',
      ],
      transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    },
  ],
};
