const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  'expo',
  'lucide-react-native',
];

const commonConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

/** Rendered tests (*.test.tsx) run once per platform. */
function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/rendered.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...commonConfig,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/unit.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
