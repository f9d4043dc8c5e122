/** The phone entry under jest-expo's two presets. The other tests run in Vitest and Playwright. */
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'phosphor-react-native',
  'suncalc',
];

export default {
  testTimeout: 600_000,
  // The app's cache keeps timers for days, as it should on a phone.
  forceExit: true,
  globalSetup: '<rootDir>/tests/native/startBackend.js',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/native'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/nativeModules.tsx'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
