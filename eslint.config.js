import javascript from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_FILES = ['apps/{mobile,preview}/**/*.{js,cjs,ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.perf-test.tsx', '**/test/**', 'e2e/**'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', 'test-results/', 'playwright-report/']),
  { files: APP_FILES, extends: [expoConfig], rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' } },
  { files: ['**/*.{ts,tsx}'], extends: [javascript.configs.recommended, typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      'max-params': ['error', 4],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
]);
