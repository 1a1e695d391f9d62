const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];
const UI_LAYERS = ['navigation', 'screens', 'components', 'hooks'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|e2e|bench)/',
  message: 'src/ must work with dev/, test/, e2e/ and bench/ deleted.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: 'platform/native/',
  message: 'Only entry points import platform/native; use the PlatformAdapters interfaces.',
};
const NODE_IMPORTS = { regex: '^node:', message: 'Node modules do not exist on the phone.' };
const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo)',
  message: 'This layer reaches the device only through the PlatformAdapters interfaces.',
};

/** Forbids imports from `higherLayers` in `directories`, plus any `extraPatterns`. */
function restrictImports(directories, higherLayers, extraPatterns = []) {
  const layerPatterns = higherLayers.map((layer) => ({
    regex: `^(\\.\\./)+${layer}/`,
    message: 'Imports point one way: screens, components and hooks, store, services, protocols.',
  }));
  const patterns = [TOOLING_IMPORTS, NATIVE_ADAPTER_IMPORTS, NODE_IMPORTS, ...layerPatterns];
  return {
    files: directories.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, ...extraPatterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    'ios',
    'android',
    '**/dist',
    '**/.expo',
    'src/generated',
    'dev/.state',
    'test-results',
    'screenshots',
  ]),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      // tsc covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', '{terminal-page,host-helper}/tsconfig.json'],
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-floating-promises': ['error', { ignoreVoid: false }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports(['**'], []),
  restrictImports(['components', 'hooks'], ['screens']),
  restrictImports(['store', 'runtime'], UI_LAYERS, [FRAMEWORK_IMPORTS]),
  restrictImports(['services'], [...UI_LAYERS, 'runtime', 'store'], [FRAMEWORK_IMPORTS]),
  restrictImports(
    ['protocols', 'utils'],
    [...UI_LAYERS, 'runtime', 'store', 'services', 'platform'],
    [FRAMEWORK_IMPORTS],
  ),
  {
    files: ['host-helper/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\./)+src/(?!protocols/envelope/|types/relayApi\\.generated)',
              message: 'The host helper shares only protocols/envelope and the API types.',
            },
          ],
        },
      ],
    },
  },
]);
