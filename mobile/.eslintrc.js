// A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'theme',
  'runtime',
  'tracking',
  'alerts',
  'sync',
  'stores',
  'api',
  'platform',
  'domain',
];

const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-background-actions',
  'react-native-config',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
];

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    'android',
    'ios',
    'build',
    'src/api/schema.d.ts',
    'src/tracking/stateBoundaries.js',
  ],
  settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
  rules: {
    curly: ['error', 'all'],
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc', caseInsensitive: true },
        groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
        'newlines-between': 'never',
      },
    ],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TEST_FILES, 'test/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          { zones: [...layerZones, { target: './src', from: ['./dev', './test', './e2e'] }] },
        ],
        'no-restricted-globals': [
          'error',
          ...['window', 'document', 'structuredClone', 'TextDecoder', 'crypto', 'URL'].map(
            name => ({ name, message: 'It is missing or incomplete on Hermes.' }),
          ),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
            message: 'Hermes does not implement this method.',
          },
          {
            selector:
              'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
            message: 'Hermes implements only Collator, DateTimeFormat and NumberFormat.',
          },
          {
            selector:
              'MemberExpression[property.name=/^get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]',
            message: 'Local Date getters keep a stale time zone on Hermes. Use domain/clock.ts.',
          },
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['src/platform/native/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                allowTypeImports: true,
                message: 'Import lucide-react-native/icons/<name>: the barrel adds 1.9 MB.',
              },
            ],
            patterns: [
              {
                group: DEVICE_LIBRARIES,
                message: 'Only platform/native imports device libraries.',
              },
            ],
          },
        ],
      },
    },
  ],
};
