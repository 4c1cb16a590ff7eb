export default {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/components/**/__tests__/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/../test/native/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        caller: { name: 'metro', bundler: 'metro', platform: 'android' },
      },
    ],
  },
  // These packages ship untranspiled source or ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|jest-expo|@shopify|standard-navigation|quick-lru|p-timeout))',
  ],
  testTimeout: 60_000,
};
