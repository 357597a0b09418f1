const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'locales', 'constants'];
const SERVER_DIRECTORIES = ['functions', 'admin'];
const TOOLING_DIRECTORIES = ['dev', 'e2e', 'scripts', 'tests', 'domain/src/testing'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**', 'tests/**'];

const restrictedImportZones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: layer,
    from: [...APP_LAYERS.slice(0, index), ...SERVER_DIRECTORIES, ...TOOLING_DIRECTORIES],
  })),
  {
    target: ['index.ts', 'App.tsx', 'deviceServices.ts'],
    from: [...SERVER_DIRECTORIES, ...TOOLING_DIRECTORIES],
  },
  { target: 'domain', from: [...APP_LAYERS, ...SERVER_DIRECTORIES, ...TOOLING_DIRECTORIES] },
  { target: 'functions', from: [...APP_LAYERS, 'admin', ...TOOLING_DIRECTORIES] },
  { target: 'admin', from: [...APP_LAYERS, 'functions', ...TOOLING_DIRECTORIES] },
];

module.exports = defineConfig([
  globalIgnores(['build/', 'functions/lib/', '**/.expo/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // The compiler checks these.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: restrictedImportZones }],
      'max-lines': ['error', 250],
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    ignores: TEST_FILES,
    rules: { 'react/jsx-no-literals': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
