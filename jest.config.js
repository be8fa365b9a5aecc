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

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests/unit'],
  moduleNameMapper,
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js'],
  transform: { '\\.(wav|ttf)$': '<rootDir>/tests/support/assetPath.js' },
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
  projects: [
    phone('ios'),
    phone('android'),
    desktop('native-config', 'native'),
    desktop('browser', 'browser'),
  ],
};
