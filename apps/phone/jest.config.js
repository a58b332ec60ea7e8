// The native twins of src/platform, once as each platform. Every other test of the app runs in Vitest or Chromium.
module.exports = {
  testTimeout: 60_000,
  maxWorkers: 1,
  watchman: false,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    // The presets for one platform expect a Babel config file, which the app does not need.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    // React Native, Expo and mrz ship source that Jest cannot load as it is.
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|mrz/)',
      '/node_modules/@react-native/babel-preset/',
    ],
    testMatch: ['<rootDir>/src/**/*.native.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  })),
}
