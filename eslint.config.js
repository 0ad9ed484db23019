const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** From lowest to highest. A layer imports from itself and from those before it. */
const LAYERS = ['shared', 'entities', 'features', 'screens', 'app'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const RESTRICTED_MODULES = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmationSheet or useSnackbar.' }
];

function createLayerConfig(layer, layerIndex) {
  const higherLayers = LAYERS.slice(layerIndex + 1);
  const sliceNames = '(shared|entities|features|screens)/[^/]+';
  const patterns = [
    { regex: `^@/${sliceNames}/(?!model$)`, message: 'Import a slice through its index.ts.' },
    { regex: '^\\.\\./\\.\\./', message: 'A relative import must stay inside its slice.' },
    ...higherLayers.map((higherLayer) => ({
      regex: `^@/${higherLayer}(/|$)`,
      message: `${layer} must not import ${higherLayer}.`
    }))
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_MODULES, patterns }] }
  };
}

module.exports = defineConfig([
  globalIgnores(['generated/', '**/.expo/', '**/android/', '**/ios/']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    languageOptions: { globals: globals.node },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The type-check covers these, faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/no-require-imports': 'off'
    }
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      // Hermes lacks these, although TypeScript's lib declares them.
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'ListFormat' }
      ]
    }
  },
  {
    files: ['src/**'],
    ignores: ['src/shared/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a theme colour.'
        }
      ]
    }
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } }
]);
