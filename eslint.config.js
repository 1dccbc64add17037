const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');

const TOOLING_DIRECTORIES = ['dev', 'test', 'scripts'];

/** Forbids imports of `forbiddenDirectories`, and of all tooling, in `files`. */
function restrictImports(files, forbiddenDirectories) {
  const directories = [...forbiddenDirectories, ...TOOLING_DIRECTORIES].join('|');
  const pattern = {
    regex: `^(@/|\\./|(\\.\\./)+)(${directories})/`,
    message: 'Imports run one way: app > components > hooks > lib > db, content.',
  };
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.*/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['index.ts', 'app/**', 'modules/**'], []),
  restrictImports(['components/**'], ['app']),
  restrictImports(['hooks/**'], ['app', 'components']),
  restrictImports(['lib/**'], ['app', 'components', 'hooks']),
  restrictImports(['db/**', 'content/**', 'constants/**'], ['app', 'components', 'hooks', 'lib']),
  {
    files: ['test/**/*.test.{ts,tsx}'],
    ...jestPlugin.configs['flat/recommended'],
  },
]);
