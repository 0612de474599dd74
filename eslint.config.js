import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';

const TEST_FILES = ['**/*.test.*', 'mobile/tests/**', 'e2e/{tests,screenshots}/**'];

const lucideRestriction = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: "Import each icon from 'lucide-react-native/icons/NAME'. The index bundles all icons.",
};

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/*.generated.ts', 'server', 'playwright-report']),
  expoConfig,
  {
    rules: {
      // tsc and the bundler resolve imports, and know the packages' export maps.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [lucideRestriction] }],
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
    // The app is built for the phone. Whatever a browser needs belongs to dev/.
    files: ['mobile/index.ts', 'mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-imports': ['error', { patterns: ['@semestead/dev', '**/dev/**'] }],
    },
  },
  {
    // A Playwright fixture destructures its dependencies, even none, and calls a `use` that is no hook.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
