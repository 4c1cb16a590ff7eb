const createProject = (platform, testMatch) => ({
  displayName: platform,
  rootDir: import.meta.dirname,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/../test/native/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  // These packages ship untranspiled source or ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|jest-expo|@shopify|standard-navigation|quick-lru|p-timeout))',
  ],
});

export default {
  projects: [
    createProject('android', ['<rootDir>/components/**/__tests__/*.test.tsx']),
    createProject('ios', ['<rootDir>/components/**/__tests__/ios/*.test.tsx']),
  ],
  testTimeout: 60_000,
};
