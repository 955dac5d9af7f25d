const { builtinModules } = require('node:module');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Directories of src/, highest layer first. A layer imports only itself and the layers below. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks', 'navigation/routes.ts'],
  ['stores'],
  ['contexts', 'constants'],
  ['services'],
  ['database', 'olm', 'formats'],
  ['calendar'],
  ['utils'],
  ['types'],
];
const ENGINE_DIRECTORIES = LAYERS.slice(5).flat();
const UI_DIRECTORIES = LAYERS.slice(0, 5).flat();

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: toSourcePaths(directories),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'A layer must not import a higher layer.',
}));

const nodeBuiltins = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'Node builtins do not exist on the phone.',
};
const uiPackages = {
  regex: '^(react|@react|expo|@expo|zustand$)',
  message: 'The engine must run without React, React Native and Expo.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'dev/public/', 'ios/', 'android/']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'Blob', 'WebAssembly', 'process'],
      'no-restricted-imports': ['error', { patterns: [nodeBuiltins] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: '.',
              from: ['./dev', './tests'],
              message: 'The app must not import stand-ins.',
            },
            {
              target: toSourcePaths([...UI_DIRECTORIES, ...ENGINE_DIRECTORIES]),
              from: ['./src/adapters', './modules'],
              message: 'Adapters are passed in by the entry point.',
            },
            {
              target: toSourcePaths(UI_DIRECTORIES),
              from: toSourcePaths(['database', 'olm']),
              message: 'The UI reads data through services.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ENGINE_DIRECTORIES.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [nodeBuiltins, uiPackages] }] },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
]);
