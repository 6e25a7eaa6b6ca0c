import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** The app's folders from the top down. Each imports only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'providers', 'stores', 'lib', 'constants'];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  files: [`mobile/src/${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: LAYERS.slice(0, index + 1).map((above) => `@/${above}/*`),
            message: `${layer}/ imports only from the folders below it.`,
          },
        ],
      },
    ],
  },
}));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.data/', '**/.expo/', '**/test-results/', '**/playwright-report/']),
  {
    files: ['mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['mobile/**'],
    extends: [typescript.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{domain,server,mobile}/src/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['server/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  layerRules,
);
