import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.{js,mjs}', '**/test/**', 'e2e/**', 'bench/**'];
const PARTS = ['./src', './server', './console', './contract'];

/** Imports go one way. Each zone names code (`target`) and what it may not import (`from`). */
const zones = [
  ...PARTS.map((target) => ({
    target,
    from: PARTS.filter((part) => part !== target && part !== './contract'),
    message: 'App, server and console share only the contract.',
  })),
  ...['./src', './console/src'].flatMap((root) => [
    { target: `${root}/components`, from: [`${root}/screens`, `${root}/store`], message: 'Props only.' },
    { target: `${root}/store`, from: [`${root}/screens`, `${root}/components`] },
  ]),
  { target: './src/screens', from: './src/store/services', message: 'Screens go through the store.' },
  {
    target: './src/store/!(services)/**',
    from: './src/store/services/**',
    message: 'Services are injected into the store.',
  },
  { target: './server/src/features/*/*routes.js', from: './server/src/features/*/*queries.js' },
  {
    target: './server/src/features/*/*queries.js',
    from: ['./server/src/features/*/*routes.js', './server/src/features/*/*service.js'],
  },
  { target: './server/src/features/*/*service.js', from: './server/src/features/*/*routes.js' },
  { target: ['./server/src/adapters', './server/src/db'], from: './server/src/features' },
];

export default [
  { ignores: ['**/dist/', 'data/', 'data-demo/', '.expo/', 'ios/', 'android/', '**/test-results/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { ignores: ['src/**', 'console/src/**', 'contract/src/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**', 'public/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['test/**', '{src,modules,plugins,locales}/**/*.test.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['src/**/*.js', 'console/src/**/*.{js,jsx}'],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: {
      globals: { ...globals.browser, __DEV__: 'readonly', process: 'readonly', require: 'readonly' },
    },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{src,server,console,contract}/**/*.{js,jsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.jsx', '.json'] })] },
    rules: { 'import-x/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['contract/src/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|zod/|moment)', message: 'The contract has no React, Node or I/O.' }] },
      ],
    },
  },
];
