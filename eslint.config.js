const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A directory of `src/` may import from those after it in this list, never from those before it. */
const LAYERS = [
  'navigation',
  'screens',
  'runtime',
  'state',
  'controls',
  'ui',
  'input',
  'connection',
  'storage',
  'platform',
  'services',
  'model',
];

const layerZones = LAYERS.flatMap((directory, layerIndex) =>
  LAYERS.slice(0, layerIndex).map((upperDirectory) => ({
    target: `./src/${directory}`,
    from: `./src/${upperDirectory}`,
    // The route types are a leaf file that screens need.
    except: directory === 'screens' ? ['./routes.ts'] : [],
  })),
);

const boundaryZones = [
  { target: ['./src/!(platform)/**', './src/*.{ts,tsx}', './dev'], from: './src/platform' },
  { target: './modules', from: './src' },
  { target: ['./src', './modules', './index.ts'], from: ['./dev', './test', './bench'] },
];

const FRAMEWORK_PACKAGES = ['react', 'react-*', '@react-*/*', 'redux-*', '@reduxjs/*', 'expo', 'expo-*'];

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
      'no-restricted-imports': ['error', { patterns: FRAMEWORK_PACKAGES }],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
