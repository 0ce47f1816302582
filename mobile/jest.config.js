/** Libraries that ship JSX, TypeScript or ES modules alone, by the start of their names. */
const NEEDS_COMPILING = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@react-navigation',
  'standard-navigation',
  'phosphor-react-native',
  'uuid',
];

const CODE = '\\.[jt]sx?$';

function projectFor(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    transform: {
      ...preset.transform,
      [CODE]: ['<rootDir>/src/testing/transformer.js', preset.transform[CODE][1]],
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, '<rootDir>/src/testing/nativeModules.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${NEEDS_COMPILING.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      // Jest has no XMLHttpRequest, and only axios's build for Node has the HTTP adapter.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/src/testing/startServers.js',
  maxWorkers: 4,
  testTimeout: 180_000,
};
