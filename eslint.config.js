const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

// Top to bottom: a folder imports only from the rows below its own.
const layers = [
  ['navigation'],
  ['store'],
  ['features/settings', 'features/onboarding'],
  ['features/calendar', 'features/contacts-tab', 'features/import', 'features/backup'],
  ['features/events'],
  ['features/alerts'],
  ['features/contact-link'],
  ['preferences'],
  ['components'],
  ['hooks'],
  ['theme', 'i18n'],
  ['database'],
  ['domain'],
];
const folders = layers.flat();
const inSource = (folder) => `./src/${folder}`;
const without = (list, unwanted) => list.filter((item) => item !== unwanted);

const importZones = [
  ...layers.flatMap((row, depth) =>
    row.map((folder) => ({
      target: inSource(folder),
      from: ['services', ...without(layers.slice(0, depth + 1).flat(), folder)].map(inSource),
      message: 'Import only from lower layers. Services are handed in.',
    })),
  ),
  ...folders
    .filter((folder) => folder.startsWith('features/'))
    .map((feature) => ({
      target: ['./App.js', './index.js', ...without(folders, feature).map(inSource)],
      from: inSource(feature),
      except: ['./index.js'],
      message: 'Import a feature through its index.js.',
    })),
  { target: './src/services', from: without(folders, 'domain').map(inSource) },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test'] },
];

// Node and Chromium have these, so only lint can tell that a phone does not.
const missingOnHermes = [
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map((rule) => ({ ...rule, message: 'Hermes does not have it.' }));

const textProps = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'body',
  'description',
  'label',
  'placeholder',
  'title',
  '.*Label',
];

module.exports = [
  { ignores: ['android/', 'ios/', 'dist/', '**/.expo/', '**/build/'] },
  ...expo,
  {
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: ['**/*.json'],
    rules: {
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-globals': ['error', 'Temporal', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.jsx', 'App.js'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-only', 'jsx-attributes': { include: textProps } },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', '{plugins,scripts,test,bench}/**/*.{js,jsx,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{test,bench}/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
];
