import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**'];

const ON_DEMAND = {
  selector: 'ImportExpression:not(CallExpression[callee.name="onDemand"] > ArrowFunctionExpression > ImportExpression)',
  message: 'Load code lazily with onDemand(() => import(...)).',
};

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
      ON_DEMAND,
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
  { files: ['app/src/**'], ignores: tests, rules: { 'no-restricted-syntax': ['error', ON_DEMAND] } },
  phoneRuntime,
);
