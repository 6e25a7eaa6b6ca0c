/** Packages that ship only source or ES modules. */
const COMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  'nativewind',
  'standard-navigation',
  'gifted-charts-core',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    '<rootDir>/test/screens/support/server-address.ts',
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/screens/support/native-modules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/each-test.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/screens/support/native-styles.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@gorhom/bottom-sheet$': require.resolve('@gorhom/bottom-sheet/src/index.ts'),
    // Node's build, which can also reach the stand-in without XMLHttpRequest.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/screens/support/before-run.ts',
  globalTeardown: '<rootDir>/test/screens/support/after-run.ts',
  maxWorkers: 3,
  testTimeout: 120_000,
};
