import expo from 'eslint-config-expo/flat.js';
import unusedImports from 'eslint-plugin-unused-imports';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Top to bottom. A folder imports only from itself and from the rows below it. */
const LAYERS = [
  ['navigation'],
  ['components'],
  ['lib/hooks'],
  ['lib/services'],
  ['lib/storage', 'lib/platform'],
  ['lib/domain'],
  ['lib/constants'],
  ['types'],
];
const SHIPPED = ['App.tsx', 'index.ts', ...[...LAYERS.flat(), 'modules'].map((folder) => `${folder}/**/*.{ts,tsx}`)];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const importZones = [
  ...LAYERS.slice(1).map((folders, above) => ({
    target: folders,
    from: ['App.tsx', ...LAYERS.slice(0, above + 1).flat()],
    message: 'Imports run one way: see LAYERS in eslint.config.mjs.',
  })),
  { target: LAYERS.flat(), from: ['test', 'e2e', 'bench', 'scripts'], message: 'Test code is never shipped.' },
];

// Node and browsers have all of these, so no test would miss them.
const message = "Hermes, the phone's engine, lacks this.";
const HERMES_LACKS = [
  { property: 'toSorted', message },
  { object: 'Object', property: 'groupBy', message },
  { object: 'Map', property: 'groupBy', message },
  ...[
    'DisplayNames',
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property, message })),
  { property: 'getTimezoneOffset', message: 'Hermes keeps the old zone after a flight. Use the clock adapter.' },
];
const HERMES_LACKS_SYNTAX = [
  { selector: "Property[key.name='signDisplay']", message },
  {
    selector: "MemberExpression[property.name='formatToParts']:not([object.callee.property.name='DateTimeFormat'])",
    message: 'Hermes on iOS has formatToParts only for dates. Call it directly on new Intl.DateTimeFormat().',
  },
];

const REACT = { group: ['react', 'react-*', '@react-*', 'expo', 'expo-*'], message: 'This layer also runs in Node.' };
const ADAPTERS = {
  group: ['**/platform/**'],
  allowTypeImports: true,
  message: 'Services get their adapters as arguments.',
};

export default defineConfig(
  globalIgnores(['dist', 'public/speech*', 'ios', 'android', '.expo', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
  },
  {
    plugins: { 'unused-imports': unusedImports },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'no-unused-vars': 'off',
      '@typescript-eslint/no-unused-vars': 'off',
      '@typescript-eslint/array-type': 'off',
      'unused-imports/no-unused-imports': 'error',
      'unused-imports/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react/no-unescaped-entities': 'off',
      // The compiler checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importZones }],
    },
  },
  {
    files: SHIPPED,
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': ['error', ...HERMES_LACKS],
      'no-restricted-syntax': ['error', ...HERMES_LACKS_SYNTAX],
    },
  },
  {
    files: ['lib/{services,domain,constants}/**/*.ts'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ ...REACT, allowTypeImports: true }, ADAPTERS] },
      ],
    },
  },
  {
    // Jest's mock factories cannot use imports.
    files: ['test/phone/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
