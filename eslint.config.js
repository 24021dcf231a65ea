import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**'];

/** Imports run one way: screens → store → data and sync → core, and server → core. */
function forbid(files, ...patterns) {
  const barrel = { regex: '^@hvac/core$', message: 'Import core by path, so that start-up loads only what it uses.' };
  return {
    files,
    ignores: tests,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [barrel, ...patterns] }] },
  };
}

const folders = (names, message) => ({ regex: `^(\\.\\./)+(${names})/`, allowTypeImports: true, message });
const noReact = { regex: '^(react|expo|@expo|@react-|zustand(?!/vanilla))', message: 'This layer also runs in Node.' };

/** What Chromium and Node have and a phone's engine, Hermes with Expo's additions, does not. */
const NOT_ON_PHONES = 'A phone lacks this.';
const phoneRuntime = {
  files: ['{core,app}/src/**'],
  ignores: [...tests, '**/*.{web,worker}.{ts,tsx}'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['Buffer', 'document', 'location', 'localStorage', 'navigator', 'indexedDB', 'crypto', 'WebAssembly'].map(
        (name) => ({ name, message: NOT_ON_PHONES }),
      ),
    ],
    'no-restricted-syntax': [
      'error',
      ...[
        'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|throwIfAborted|toBase64|fromBase64)$/]',
        'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
        'NewExpression[callee.name="TextDecoder"][arguments.0][arguments.0.value!="utf-8"]',
        'Literal[regex.flags=/v/]',
      ].map((selector) => ({ selector, message: NOT_ON_PHONES })),
      {
        selector: 'JSXOpeningElement[name.name="Modal"]:not(:has(JSXAttribute[name.name="supportedOrientations"]))',
        message: 'Use Sheet or FullScreen, which take their turn on iOS and show questions and the lock.',
      },
    ],
  },
};

export default typescript.config(
  { ignores: ['dist', '.cache', '.data', 'test-results', 'app/.expo', 'app/ios', 'app/android'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: tests, rules: { 'no-empty-pattern': 'off', '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['app/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  phoneRuntime,
  forbid(['core/src/**'], noReact, { regex: '^node:|/(app|server)/', message: 'Core is pure.' }),
  forbid(['server/src/**'], noReact, { regex: '@hvac/app|/app/src/', message: 'The server imports core alone.' }),
  forbid(
    ['app/src/{data,sync,api}/**'],
    noReact,
    folders('screens|components|navigation|store|platform', 'The client is handed what it needs from a device.'),
  ),
  forbid(['app/src/store/**'], folders('screens|components', 'The store stands beneath the screens.')),
  forbid(
    ['app/src/{screens,components,navigation}/**'],
    folders('data|sync|api', 'Screens reach data through the store.'),
  ),
);
