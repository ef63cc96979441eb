const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const { readdirSync } = require('node:fs');

/** A directory of src/ may import only the directories after it. */
const LAYERS = [
  'app',
  'navigation',
  'features',
  'components',
  'store',
  'rules',
  'storage',
  'device',
  'content',
  'theme',
  'lib',
  'types',
];
const FEATURES = readdirSync(`${__dirname}/src/features`);

const importZones = [
  {
    target: './src',
    from: ['./dev', './test', './e2e', './bench', './scripts'],
    message: 'src/ must not import development code.',
  },
  {
    target: './src/components',
    from: ['./src/store', './src/rules', './src/storage', './src/content'],
    message: 'UI primitives receive their data through props.',
  },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
    message: `src/${layer} must not import a higher layer.`,
  })),
  ...FEATURES.map((feature) => ({
    target: [
      './src/app',
      './src/navigation',
      ...FEATURES.filter((other) => other !== feature).map((other) => `./src/features/${other}`),
    ],
    from: `./src/features/${feature}`,
    except: ['./index.ts'],
    message: `Import the ${feature} feature through its index.ts.`,
  })),
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage'];

const restrictedSyntax = [
  {
    selector: 'MemberExpression[property.name="toSorted"]',
    message: 'Hermes lacks toSorted. Sort a copy.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name=/^(Segmenter|Locale|PluralRules|ListFormat|RelativeTimeFormat)$/]',
    message: 'Hermes lacks this Intl constructor.',
  },
  {
    selector: 'Identifier[name=/PushToken|^(downloadFileAsync|sendBeacon)$/]',
    message: 'The app makes no network calls.',
  },
];
const colorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i]',
  message: 'Colours come from src/theme.',
};

const TEST_FILES = ['**/__tests__/**', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      // React Native renders JSX text literally, so only characters that suggest a typo are banned.
      'react/no-unescaped-entities': ['error', { forbid: ['>', '}'] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { globals: [...NETWORK_GLOBALS, ...BROWSER_GLOBALS], checkGlobalObject: true },
      ],
      'no-restricted-syntax': ['error', ...restrictedSyntax, colorLiteral],
      'no-restricted-imports': ['error', 'expo/fetch'],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax] } },
  {
    files: ['src/{app,navigation,features}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        'expo/fetch',
        {
          name: 'react-native',
          importNames: [
            'Alert',
            'Button',
            'Pressable',
            'Switch',
            'Text',
            'TextInput',
            'TouchableOpacity',
          ],
          message:
            'Use src/components/ui, whose controls have a role, a name and a 44-point target.',
        },
      ],
    },
  },
  {
    files: ['**/*.d.ts'],
    rules: {
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  { files: ['**/*.js', 'scripts/**', 'plugins/**'], languageOptions: { globals: globals.node } },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: TEST_FILES, extends: [jestPlugin.configs['flat/recommended']] },
]);
