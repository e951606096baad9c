import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**', 'vitest.config.ts'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/ios/', 'mobile/android/', '**/test-results/']),
  {
    files: ['mobile/**', 'dev/preview/**'],
    extends: [expoConfig],
    // tsc performs these checks, and the rules parse every imported package a second time.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  typescriptEslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{contracts,backend,mobile}/src/**', 'mobile/index.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: ['**/dev/**', '**/test/**'], message: 'Production code must not import dev/ or test/.' }],
        },
      ],
    },
  },
  {
    // Jest configuration files and jest.mock factories are CommonJS.
    files: ['mobile/*.js', 'mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
