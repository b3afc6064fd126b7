const { availableParallelism } = require('node:os');
const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';

/** Name prefixes of the packages that ship untranspiled code. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  'react-freeze',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
];

function createProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  const [transformer, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  const babelTransform = [transformer, { ...babelOptions, configFile: require.resolve('./test/babel.config.js') }];
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/jest-environment.js',
    resolver: '<rootDir>/test/jest-resolver.js',
    transform: { ...preset.transform, [SOURCE_FILE_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: [
      'Array',
      'Error',
      'Map',
      'Math',
      'Object',
      'Reflect',
      'Set',
      'String',
      'Symbol',
      'WeakMap',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  globalSetup: '<rootDir>/test/jest-global-setup.js',
  // Each worker's server opens up to 16 connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(availableParallelism(), 4),
  // With a cold transform cache, the first test of a file also transforms the lazily loaded modules.
  testTimeout: 180_000,
};
