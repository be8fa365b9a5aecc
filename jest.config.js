const { readdirSync, readFileSync } = require('node:fs');
const { availableParallelism } = require('node:os');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const UNTRANSPILED = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation/.*',
  '@shopify/react-native-skia',
  '@bittingz/.*',
  'nanoid',
];

// A unit file runs under Android too if it asks for the platform, names the widget's library, or says `@android`.
const DIFFERS_ON_ANDROID = /Platform\.OS|expo-widgets|@android/;

const androidTests = readdirSync(`${__dirname}/tests/unit`, { recursive: true })
  .filter((name) => name.endsWith('.test.js'))
  .filter((name) => DIFFERS_ON_ANDROID.test(readFileSync(`${__dirname}/tests/unit/${name}`, 'utf8')))
  .map((name) => `<rootDir>/tests/unit/${name}`);

const FLOW = { syntax: 'flow', jsx: true, enums: true, components: true, patternMatching: true };

// Babel takes most of a minute over React Native, in each worker and for each platform.
const swcOptions = (platform, parser) => ({
  // As in a release, a module runs when it is first used.
  module: { lazy: { patterns: ['.'] } },
  sourceMaps: true,
  jsc: {
    parser,
    transform: {
      react: { runtime: 'automatic' },
      useDefineForClassFields: false,
      optimizer: { simplify: false, globals: { vars: { 'process.env.EXPO_OS': `'${platform}'` } } },
    },
  },
});

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests/unit'],
  moduleNameMapper,
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  // A global is slow to look up in Jest's sandbox.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'Error',
    'Map',
    'Math',
    'Number',
    'Object',
    'Promise',
    'Symbol',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js'],
  transform: {
    '\\.(wav|mp3|ttf)$': '<rootDir>/tests/support/assetPath.js',
    '\\.tsx?$': ['@swc/jest', swcOptions(platform, { syntax: 'typescript' })],
    '/(node_modules/|tests/(support|unit)/|plugins/with).*\\.js$': ['@swc/jest', swcOptions(platform, FLOW)],
    '\\.js$': [
      '<rootDir>/tests/support/appTransformer.js',
      swcOptions(platform, { syntax: 'ecmascript', jsx: true }),
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
});

const desktop = (displayName, folder) => ({
  displayName,
  roots: [`<rootDir>/tests/${folder}`],
  moduleNameMapper,
  testEnvironment: 'node',
  transform: { '\\.js$': '@swc/jest' },
});

module.exports = {
  // In `npm test`, a unit test may wait for the other checks.
  testTimeout: 600_000,
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '700MB',
  projects: [
    phone('ios'),
    { ...phone('android'), testMatch: androidTests },
    desktop('native-config', 'native'),
    desktop('browser', 'browser'),
  ],
};
