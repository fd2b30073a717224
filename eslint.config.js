const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const mobile = './apps/mobile';
const domain = './packages/domain/src';

// Imports run down these lists only.
const appLayers = [
  'app',
  'src/providers',
  'src/features',
  'src/components',
  'src/hooks',
  'src/store',
  'src/device',
  'src/theme',
  'src/i18n',
].map((folder) => `${mobile}/${folder}`);

const domainLayers = [
  'backup',
  'clock',
  'merge',
  'reminders',
  'progress',
  'tools',
  'guides',
  'journal',
  'settings',
  'treatments',
  'schedules',
  'doses',
  'supplies',
  'occurrences',
  'cover',
  'history',
  'patterns',
  'model',
].map((folder) => `${domain}/${folder}`);

const message = 'Imports run down the layers only. See docs/architecture.md.';
const downwardOnly = (layers) =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1), message }));

const upwardImports = [
  ...downwardOnly(appLayers),
  ...downwardOnly(domainLayers),
  // The files beside the domain's folders serve them all, so they reach no higher than `history`.
  {
    target: `${domain}/!(index).ts`,
    from: domainLayers.slice(0, domainLayers.indexOf(`${domain}/history`)),
    message,
  },
];

const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((entry) => ({ ...entry, message: 'Hermes, the engine on phones, lacks this.' }));

const names = (list) => Object.fromEntries(list.split(' ').map((name) => [name, 'readonly']));

module.exports = defineConfig([
  globalIgnores(['**/{dist,dist-native,.expo,.cache,test-results}/', `apps/mobile/{ios,android}/`]),
  expo,
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': {
        typescript: {
          project: `${__dirname}/apps/mobile/tsconfig.json`,
          extensions: ['.ts', '.tsx', '.native.ts', '.native.tsx', '.js', '.json'],
        },
      },
    },
  },
  {
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}', 'packages/domain/src/**/*.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...upwardImports,
            { target: './packages', from: './apps' },
            {
              target: `${mobile}/src/components`,
              from: `${mobile}/src/store`,
              message: 'The control kit knows nothing of the records.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': ['error', ...missingInHermes],
    },
  },
  {
    files: ['packages/domain/src/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\.|zod$|date-fns/)', message: 'The domain has no React and no I/O.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain is given the time.',
        },
      ],
    },
  },
  {
    files: ['**/{test,e2e,bench,scripts,plugins}/**', '**/*.config.js'],
    languageOptions: {
      globals: names(
        '__dirname Buffer jest describe test expect beforeAll beforeEach afterAll afterEach setZone',
      ),
    },
  },
]);
