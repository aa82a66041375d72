const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const typescript = require('typescript-eslint');

// Each layer of src/ may import from itself and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'contexts'],
  ['store', 'services', 'platform'],
  ['utils', 'constants'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'Imports point down: see docs/architecture.md.',
}));

// Hermes lacks these, while Jest and Chromium have them.
const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const MISSING_METHODS = ['formatToParts', 'formatRange', 'toSorted'];

module.exports = defineConfig([
  globalIgnores(['build', '.expo', 'android', 'ios', 'server', 'src/services/generated']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The compiler checks these, and each makes ESLint parse every imported module.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './App.tsx'], from: ['./dev', './test', './e2e'] },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Alert'], message: 'Use the dialog context.' },
            { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons alone.' },
          ],
          patterns: [
            { regex: '^\\.(.*)/native/', message: 'Only index.ts imports the native adapters.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_CLASSES.map((property) => ({ object: 'Intl', property })),
        ...MISSING_METHODS.map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: 'Hermes on iOS lacks this Intl.NumberFormat option.',
        },
        {
          selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
          message: 'The app has no browser code: dev/ hands stand-ins in.',
        },
      ],
    },
  },
  prettierConfig,
]);
