import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/test/**', 'e2e/**'];
const NON_PRODUCTION_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must not import from dev/ or test/.',
};
const FEATURE_IMPORTS = {
  group: ['@/features/**', '@/app/**'],
  message: 'components/ui and lib must not depend on features or routes.',
};

export default defineConfig(
  // The server has its own configuration.
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'test-results',
    'src/lib/api/generated.ts',
    'src/uniwind-types.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // A zod transform reports failure by returning z.NEVER.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@rules/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // tsc already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_IMPORTS] }] },
  },
  {
    files: ['src/components/**', 'src/lib/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_IMPORTS, FEATURE_IMPORTS] }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
);
