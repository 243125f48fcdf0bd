const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const TOOLING_FILES = [...TEST_FILES, '**/dev/**', 'bench/**'];

const toolingImports = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'Production code must not import dev or test code; pass it in through Services.',
};
const platformImports = {
  regex: '^(react|expo|@expo|@react-native|@shopify)|/(screens|components|hooks|runtime)/',
  message: 'Logic must run in plain Node: import neither React, a native module nor a screen.',
};
const domainImports = {
  regex: '/(screens|project|perform|midi|connection|storage|sync|import-export|protocol)/',
  message: 'Generic components know nothing of projects or MIDI.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TOOLING_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'bench/output/',
    'e2e/output/',
    'ios/',
    'android/',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      // TypeScript already reports these three, which parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  restrictImports(['**/*.{ts,tsx}'], [toolingImports]),
  restrictImports(['src/{components,hooks,theme}/**'], [toolingImports, domainImports]),
  restrictImports(
    [
      '{protocol,bridge/src}/**/*.ts',
      'src/{connection,import-export,midi,notices,perform,project,settings,storage,sync,utils}/**',
    ],
    [toolingImports, platformImports],
  ),
]);
