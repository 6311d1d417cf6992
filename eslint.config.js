const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const infrastructureDirectories = [
  'api',
  'bluetooth',
  'components',
  'services',
  'storage',
  'sync',
  'theme',
  'units',
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/.venv',
    '.cache',
    'dist',
    'ios',
    'android',
    'src/api/schema.d.ts',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test'] },
            {
              target: infrastructureDirectories.map((name) => `./src/${name}`),
              from: './src/features',
            },
            {
              target: [...infrastructureDirectories, 'app', 'features'].map(
                (name) => `./src/${name}`,
              ),
              from: './src/native',
            },
          ],
        },
      ],
    },
  },
  {
    // Playwright's fixture callback is named `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
