import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.isolation.ts', '**/testing/**', 'e2e/**'];

const ban = (group, message) => ({ group, message });
const OTHER_SIDE = ban(
  ['**/server/src/**', '**/mobile/src/**'],
  'The app and the server share code only through @classbook/core.',
);
const TEMPORAL = ban(['temporal-polyfill*'], 'It fails on iPhones. Use core’s time/zones.');
const APP_WIDE = [
  OTHER_SIDE,
  TEMPORAL,
  {
    regex: '^(phosphor-react-native|@expo-google-fonts/[a-z]+)$',
    allowTypeImports: true,
    message: 'Its index adds megabytes. Import the one icon or weight by its own path.',
  },
];
const RAW_DATA = ban(
  ['axios', '@tanstack/*', '@react-native-async-storage/*', '**/data/client/*'],
  'Screens reach data through a repository in data/.',
);

const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

// Node and Chromium have all of these, so only a phone would show the fault.
const NOT_IN_HERMES = [
  { object: 'Intl', allowProperties: ['DateTimeFormat'] },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  { object: 'crypto' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({ property })),
  ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
    property,
  })),
  ...['symmetricDifference', 'isDisjointFrom', 'isSubsetOf', 'isSupersetOf'].map((property) => ({
    property,
  })),
].map((use) => ({ ...use, message: 'Hermes lacks this, or gives another result on phones.' }));
const SYNTAX_NOT_IN_HERMES = [
  'Literal[regex.flags=/v/]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]:not([property.name="next"])',
].map((selector) => ({ selector, message: 'Hermes has neither the v flag nor iterator helpers.' }));

export default defineConfig(
  globalIgnores(['dist', 'test-results', '**/.expo']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // The type checker and the bundlers do these, much faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  forbid(
    ['core/**/*.ts'],
    [
      OTHER_SIDE,
      TEMPORAL,
      ban(['node:*', 'react*', 'expo*'], 'core is pure: take this as an argument.'),
    ],
  ),
  forbid(['server/**/*.ts'], [OTHER_SIDE]),
  forbid(
    ['server/src/features/**/*[rR]outes.ts'],
    [OTHER_SIDE, ban(['kysely'], 'Routes hold no SQL: put it in the feature’s store.')],
  ),
  forbid(['mobile/**/*.{ts,tsx}'], APP_WIDE),
  forbid(
    ['mobile/src/screens/**'],
    [
      ...APP_WIDE,
      RAW_DATA,
      {
        regex: '^(\\.\\./)+[A-Z]\\w+/\\w+/',
        caseSensitive: true,
        message: 'An area’s subfolders are its own. Import only the files at its top.',
      },
    ],
  ),
  forbid(
    ['mobile/src/components/**'],
    [
      ...APP_WIDE,
      RAW_DATA,
      ban(['**/screens/**', '**/data/**'], 'Components take what they show as props.'),
    ],
  ),
  {
    files: ['server/src/features/**/*[rR]outes.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(selectFrom|insertInto|updateTable|deleteFrom)$/]',
          message: 'Routes hold no SQL: put it in the feature’s store.',
        },
      ],
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'core is pure: take the time as an argument.',
        },
        ...SYNTAX_NOT_IN_HERMES,
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...SYNTAX_NOT_IN_HERMES,
        {
          selector: 'ImportSpecifier[imported.name="Modal"]',
          message: 'Use Layer, which is safe on iOS.',
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'localStorage', 'navigator', 'location'].map((name) => ({
          name,
          message: 'Phones do not have this. Put it in a .web.ts twin.',
        })),
      ],
    },
  },
  {
    files: ['core/**/*.ts', 'mobile/**/*.{ts,tsx}'],
    ignores: ['**/*.web.{ts,tsx}', ...TESTS],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
);
