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

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests/unit'],
  moduleNameMapper,
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js'],
  transform: { '\\.(wav|mp3|ttf)$': '<rootDir>/tests/support/assetPath.js' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
});

const desktop = (displayName, folder) => ({
  displayName,
  roots: [`<rootDir>/tests/${folder}`],
  moduleNameMapper,
  testEnvironment: 'node',
  // Imports only: a function that is sent to the browser cannot take Babel's helpers along.
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }],
  },
});

module.exports = {
  // With a cold cache, the first test of the screens also compiles all of React Native.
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
