const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory of `src/` may import from the layers below its own, never from those above. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['runtime'],
  ['state', 'controls'],
  ['ui'],
  ['input', 'connection', 'storage'],
  ['services'],
  ['model'],
];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      target: directories.map((directory) => `./src/${directory}`),
      from: `./src/${upperDirectory}`,
      // The route types are a leaf file that screens need.
      except: upperDirectory === 'navigation' ? ['./routes.ts'] : [],
    })),
);

const boundaryZones = [
  { target: ['./src/!(platform)/**', './src/*.tsx', './dev'], from: './src/platform' },
  { target: './modules', from: './src' },
  { target: ['./src', './modules', './index.ts'], from: ['./dev', './test', './bench'] },
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

module.exports = defineConfig([
  { ignores: ['android', 'dev/dist', '**/.expo', 'test-results'] },
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
    },
  },
  {
    files: ['src/{model,input,connection,storage}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@reduxjs/*', 'expo', 'expo-*'] }],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
