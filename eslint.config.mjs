import expoConfig from 'eslint-config-expo/flat.js';
import {defineConfig, globalIgnores} from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**', '**/*.config.{ts,mts}'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'dev/data/', '**/test-results/']),
  {
    files: ['frontend/**', 'dev/preview/**'].map(
      directory => `${directory}/*.{js,ts,tsx}`,
    ),
    extends: [expoConfig],
    rules: {
      // The type checker and dependency-cruiser resolve imports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      'max-lines': ['error', {max: 300, skipBlankLines: true}],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Tables of data and translations grow with their content.
    files: [
      'frontend/locales/**',
      'domain/src/contract/problems/**',
      '**/data/**',
    ],
    rules: {'max-lines': 'off'},
  },
]);
