const project = (platform, endings) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app', '<rootDir>/dev/app'],
  testMatch: endings.map((ending) => `**/*.unit.test.${ending}`),
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/app/test/nativeModules.tsx'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation))',
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
});

module.exports = {
  // Whatever renders runs as both phones. Plain logic is the same on each, so it runs once.
  projects: [project('ios', ['ts', 'tsx']), project('android', ['tsx'])],
  // One for each phone. Each compiles its own copy of every module, so more would repeat that work.
  maxWorkers: 2,
  testTimeout: 90_000,
};
