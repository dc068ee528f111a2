const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const DEVICE_MODULES = [
  'expo/fetch',
  'expo-*',
  '!expo-font',
  '!expo-status-bar',
  'react-native-webview',
  '@react-native-documents/picker',
  '@react-native-community/datetimepicker',
];

const BUNDLE_RESTRICTED_IMPORTS = [
  { name: 'kysely/migration', message: 'Use src/database/migrateDatabase.ts.' },
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/NAME.' },
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'Native modals render above the lock screen. Use src/ui/overlay.',
  },
];

const NON_DEVICE_RESTRICTED_IMPORTS = [
  ...BUNDLE_RESTRICTED_IMPORTS,
  {
    name: 'react-native',
    importNames: ['AppState', 'BackHandler', 'Linking'],
    message: 'Use the matching member of Services.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_RESTRICTED_PROPERTIES = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const HERMES_RESTRICTED_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
  {
    selector:
      'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
      '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
    message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
  },
];

const PRODUCTION_RESTRICTED_GLOBALS = [
  'window',
  'document',
  'localStorage',
  '__DEV__',
  'crypto',
  'Iterator',
  'Buffer',
];

/** Allows a directory of `src` to import only itself and `allowedDirectories`. */
function restrictLayer(directory, allowedDirectories) {
  return { target: `./src/${directory}`, from: './src', except: [directory, ...allowedDirectories] };
}

module.exports = defineConfig([
  globalIgnores(['**/generated/', '**/.expo/', '**/dist/', 'test-results/', 'ios/', 'android/']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      // These rules parse every imported package, and tsc reports the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/playwright.config.ts'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...PRODUCTION_RESTRICTED_GLOBALS],
      'no-restricted-imports': ['error', { paths: BUNDLE_RESTRICTED_IMPORTS, patterns: ['pdfjs-dist'] }],
      'no-restricted-syntax': [
        'error',
        ...HERMES_RESTRICTED_SYNTAX,
        { selector: 'BinaryExpression > Literal[value="web"]', message: 'Inject a fake from dev/ instead.' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench', './scripts'] },
            { target: './src/App.tsx', from: './src/device' },
            restrictLayer('domain', []),
            restrictLayer('services', ['domain']),
            restrictLayer('database', ['domain', 'services']),
            restrictLayer('ui', ['domain', 'services']),
            restrictLayer('device', ['domain', 'services', 'ui']),
            restrictLayer('features', ['domain', 'services', 'ui', 'database', 'navigation/routes']),
            restrictLayer('navigation', ['domain', 'ui', 'features']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/device/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...PRODUCTION_RESTRICTED_GLOBALS,
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_RESTRICTED_PROPERTIES,
        { object: 'Date', property: 'now', message: 'Use services.clock.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: NON_DEVICE_RESTRICTED_IMPORTS,
          patterns: [{ group: [...DEVICE_MODULES, 'pdfjs-dist'], message: 'Only src/device imports this.' }],
        },
      ],
    },
  },
  {
    files: ['src/features/**', 'src/ui/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'kysely', message: 'SQL belongs in src/database.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', 'react', 'react-native', 'kysely'],
    },
  },
]);
