// Date expectations are written for one time zone. Tests of other zones name theirs explicitly.
process.env.TZ = 'UTC';

const sharedOptions = {
  // Avoids a slow global lookup in Jest's sandbox on every call, which dominates the property tests.
  sandboxInjectedGlobals: ['Math'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
};

/** Screen and adapter tests run once for each phone platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // Metro uses this ES module build. In the CommonJS build the worklets plugin misses the gesture callbacks.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/lib/module/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/**/*.test.ts'],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/services/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
