const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only from itself and from the layers after it.
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['contexts', 'hooks'],
  ['services'],
  ['theme'],
  ['visualizers'],
  ['study'],
  ['math'],
];

function toSourcePaths(directories) {
  return directories.map((directory) => `./src/${directory}`);
}

const layerZones = LAYERS.map((layer, index) => ({
  target: toSourcePaths(layer),
  from: [...toSourcePaths(LAYERS.slice(0, index).flat()), './dev', './test', './e2e', './bench'],
}));

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'test-results', 'assets/generated']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-eval': 'error',
      'no-new-func': 'error',
      'no-nested-ternary': 'error',
      'one-var': ['error', 'never'],
      // tsc checks these, and each rule parses every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: layerZones }],
    },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'fetch', 'localStorage'] },
  },
  {
    files: ['src/{math,study,visualizers}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', '@shopify/*', 'expo', 'expo-*'] },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'plugins/**', 'test/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
