const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'uuid',
  'immer',
  'react-redux',
  '@reduxjs',
  'p-queue',
  'p-timeout',
  'fast-check',
  'pure-rand',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

/** Renders components as `platform` does, with React Compiler on as in the app. */
function createPlatformProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setupNative.ts'],
  };
}

module.exports = {
  // With a cold cache, a test also waits for Babel to compile the modules that it loads.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  // On a busy machine, a worker with a large heap needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setupLogic.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
