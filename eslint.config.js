const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const { readdirSync } = require('node:fs');

const FEATURE_NAMES = readdirSync(`${__dirname}/src/features`);
const COMPOSING_FEATURES = ['dashboard', 'settings'];
const ALLOWED_FEATURE_IMPORTS = { chat: ['moderation'], community: ['moderation', 'chat'] };
const SHIPPED_PATHS = ['./index.tsx', './app', './src', './domain', './functions'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/app/**'];

// tsc, Node and Chromium accept these, so a use would fail only on a phone.
const HERMES_UNSUPPORTED_METHODS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
].map((method) => ({ ...method, message: 'Hermes does not implement it.' }));

const importZones = [
  { target: SHIPPED_PATHS, from: ['./dev', './tests', './benchmarks'] },
  { target: ['./domain'], from: ['./src', './app', './functions'] },
  { target: ['./functions'], from: ['./src', './app'] },
  { target: ['./app', './src'], from: ['./functions'] },
  { target: ['./src/features'], from: ['./src/shell'] },
  { target: ['./src/session'], from: ['./src/features', './src/shell'] },
  {
    target: ['api', 'services', 'store', 'components', 'theme', 'i18n'].map((name) => `./src/${name}`),
    from: ['./src/features', './src/session', './src/shell'],
  },
  {
    target: ['./app', ...['api', 'components', 'features', 'session', 'store'].map((name) => `./src/${name}`)],
    from: ['./src/services/phone'],
  },
  ...FEATURE_NAMES.filter((name) => !COMPOSING_FEATURES.includes(name)).map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [name, ...(ALLOWED_FEATURE_IMPORTS[name] ?? [])].map((allowedName) => `./${allowedName}`),
  })),
];

module.exports = defineConfig([
  { ignores: ['**/lib/', '**/dist/', '**/.expo/', '.data/', 'test-results/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-redeclare': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['app/**/*.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]', message: 'Take colours from src/theme.' },
      ],
    },
  },
  {
    files: ['index.tsx', '{app,src,domain/src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...HERMES_UNSUPPORTED_METHODS,
        {
          object: 'router',
          property: 'push',
          message: 'A double tap would open the screen twice; use router.navigate.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
