const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

/** Each layer may import only the ones after it. */
const layers = [
  ['src/navigation'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks'],
  ['src/services', 'src/stores'],
  ['src/api-client'],
  ['src/lib', 'src/constants', 'src/locales'],
  ['domain'],
];

const zones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() })),
  { target: ['src', 'domain', 'index.ts'], from: 'functions/src' },
  { target: 'functions/src', from: 'src' },
  { target: ['src', 'domain', 'functions/src', 'scripts', 'index.ts'], from: ['dev', 'test', 'bench'] },
];

const tests = ['**/*.test.{ts,tsx}'];
const forbid = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '.work', 'functions/lib', 'dev/functions/lib', '**/.expo', 'test/fixtures']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    // TypeScript already checks what these do, and they parse every dependency to do it.
    rules: {
      'import/no-unresolved': ['error', { ignore: ['^@tabler/'] }],
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Playwright reads a fixture's needs from its first parameter, also when there are none.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['{src,domain,functions/src,scripts}/**/*.{ts,tsx}', 'index.ts'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/api-client/**', 'src/types/**', ...tests],
    rules: forbid(
      '^(@?firebase/|@tabler/icons-react-native$|date-fns(/locale)?$)',
      'Firebase belongs in api-client; icons and date-fns are imported one by one to keep the bundle small.',
    ),
  },
  {
    files: ['domain/**'],
    ignores: tests,
    rules: forbid('^(react|expo|@?firebase|node:)', 'domain/ runs on the phone and on the server alike.'),
  },
]);
