const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const NO_DEV_CODE = {
  group: ['**/dev/**', '@test/*', 'react-dom*', 'react-native-web'],
  message: 'The product contains no preview or test code.',
};
const NO_HTTP = {
  group: ['axios', '@/api/generated/*', '@/api/httpClient'],
  message: 'Call a hook from queries/.',
};
const NO_SCREENS = {
  group: ['@/screens/*', '@/navigation/*', '@/providers/*'],
  message: 'Imports go from screens to queries and stores, then to api and services.',
};
const NO_STATE = {
  group: ['@/queries/*', '@/stores/*', '@/components/*'],
  message: NO_SCREENS.message,
};

function restrictImports(directories, ...patterns) {
  return {
    files: directories.map((directory) => `app/src/${directory}/**`),
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_CODE, ...patterns] }] },
  };
}

module.exports = defineConfig(
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'app/android/',
    'app/ios/',
    'app/src/api/generated/',
    'test-results/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@assets,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: ['app/tsconfig.json', 'dev/tsconfig.json', 'e2e/tsconfig.json'] },
    },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }] },
  },
  {
    files: ['app/test/**', '**/*.test.*'],
    // `act` needs an async callback to flush promises, and `expect` takes unbound mock methods.
    rules: {
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  restrictImports(['**']),
  restrictImports(['screens', 'navigation'], NO_HTTP),
  restrictImports(['components', 'hooks'], NO_HTTP, NO_SCREENS),
  restrictImports(['queries', 'stores', 'services', 'styles', 'utils', 'localization'], NO_SCREENS),
  restrictImports(['api'], NO_SCREENS, NO_STATE),
);
