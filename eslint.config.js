const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A feature may import only those listed before it.
const FEATURE_ORDER = [
  'engine',
  'profile',
  'programme',
  'sessions',
  'progress',
  'guide',
  'cues',
  'run',
  'player',
  'challenges',
  'editor',
  'timer',
  'train',
  'results',
  'history',
  'home',
  'reminders',
  'widget',
  'appData',
  'settings',
];

const unordered = readdirSync(`${__dirname}/src/features`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !FEATURE_ORDER.includes(entry.name))
  .map(({ name }) => name);
if (unordered.length > 0) throw new Error(`Add ${unordered.join(', ')} to FEATURE_ORDER in eslint.config.js`);

const zones = [
  { target: './src', from: './app' },
  { target: './src/shared', from: ['./src/features', './src/storage'] },
  { target: './src/storage', from: './src/features' },
  ...FEATURE_ORDER.slice(0, -1).map((feature, index) => ({
    target: `./src/features/${feature}`,
    from: FEATURE_ORDER.slice(index + 1).map((later) => `./src/features/${later}`),
  })),
];

const TAPPABLE_ONLY = 'Use Tappable, which applies the rule for double taps.';

module.exports = defineConfig([
  { ignores: ['dist/', 'build/', 'ios/', 'android/', '.expo/'] },
  // Expo's config would allow a browser's globals in code for the phones.
  expo.map((part) => ({ ...part, languageOptions: { ...part.languageOptions, globals: {} } })),
  {
    languageOptions: { globals: globals['react-native'] },
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      'import/named': 'error',
      'import/namespace': ['error', { allowComputed: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement[openingElement.name.name!=/Text$/] > JSXExpressionContainer > Literal',
          message: 'A phone refuses text outside a text component, though a browser shows it.',
        },
        {
          selector: 'JSXOpeningElement[name.name=/Text$/] > JSXAttribute[name.name="onPress"]',
          message: TAPPABLE_ONLY,
        },
      ],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/shared/components/Tappable.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react-native', 'react-native-gesture-handler', '@react-navigation/*'],
              importNamePattern: 'Pressable$|^Touchable|Button$|^Link$',
              message: TAPPABLE_ONLY,
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/features/engine/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'zustand', '@/*'] }],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Take `now`.' }],
    },
  },
  { files: ['*.js', 'plugins/**', 'scripts/**', 'tests/**'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.web.js', 'scripts/**', 'tests/{browser,support}/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
