// The package's own tests alone, for mutation testing.
module.exports = {
  testMatch: ['<rootDir>/tests/*.test.ts'],
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};
