const reactNativeConfig = require('@react-native/eslint-config/flat');

const appFiles = ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'];
const testFiles = ['**/*.test.{ts,tsx}'];

// Node and Chromium have these, so neither Jest nor the preview would notice their use.
const hermesMessage = 'Hermes does not implement this API.';
const propertiesMissingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'subtle' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];
const globalsMissingInHermes = [
  'TextDecoder',
  'structuredClone',
  'document',
  'localStorage',
];

const webBranch = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message:
    'The app has no browser code. Add a stand-in to dev/preview instead.',
};
// A three-digit colour must contain a letter, because `#142` is a ticket number.
const colourPattern =
  '/#([0-9a-f]{6}|[0-9a-f]{8})\\b|^#(?=.*[a-f])[0-9a-f]{3}$|\\b(rgb|hsl)a?\\(/i';
const colourLiteral = {
  selector: `Literal[value=${colourPattern}], TemplateElement[value.raw=${colourPattern}]`,
  message: 'Take colours from src/theme.',
};

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'vendor/',
      '.data/',
      'coverage/',
      'playwright-report/',
      'test-results/',
      'src/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.mts'],
    languageOptions: reactNativeConfig.find(
      config => config.plugins?.['@typescript-eslint'],
    ).languageOptions,
  },
  {
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message:
            'Import lucide-react-native/icons/<name>: the package root adds 1.9 MB to the bundle.',
        },
      ],
    },
  },
  {
    files: appFiles,
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        ...globalsMissingInHermes.map(name => ({
          name,
          message: hermesMessage,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...propertiesMissingInHermes.map(api => ({
          ...api,
          message: hermesMessage,
        })),
      ],
      'no-restricted-syntax': ['error', webBranch, colourLiteral],
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['src/theme/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', webBranch] },
  },
  {
    // Playwright's fixtures call a function named `use`, and its `expect` takes a message.
    files: ['e2e/**/*.ts'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'jest/valid-expect': 'off' },
  },
];
