const HERMES_MESSAGE = 'This API does not exist on Hermes.';

/** Libraries with native code that only the adapters in src/infrastructure may import. */
const DEVICE_LIBRARIES = [
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@sayem314/*',
  'expo-*',
  'react-native-android-widget',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-print',
  'react-native-share',
  'react-native-zip-archive',
];

function restrictImports(patterns) {
  const iconPackageRoot = {
    name: 'lucide-react-native',
    message: 'Import icons singly from lucide-react-native/icons/<name>; the root adds 1.9 MB.',
    allowTypeImports: true,
  };
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: [iconPackageRoot], patterns }],
  };
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/build'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    // index.js is not type-checked, so its relative imports are checked here.
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: 'src', from: ['dev', 'test', 'e2e', 'bench'] },
          { target: 'src/domain', from: ['src/data', 'src/infrastructure', 'src/presentation'] },
          { target: 'src/data', from: ['src/infrastructure', 'src/presentation'] },
          { target: 'src/infrastructure', from: 'src/presentation' },
          { target: 'src/presentation', from: 'src/infrastructure', except: ['./i18n'] },
        ],
      },
    ],
    // Hex colours, pixel histograms and random number generators are bit arithmetic.
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.js', '*.mjs'],
      env: { node: true, es2022: true },
      parser: 'espree',
      parserOptions: { ecmaVersion: 2022, sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['**/*.test.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'crypto', 'document', 'Iterator', 'localStorage', 'window'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Intl', property: 'ListFormat' },
            { object: 'Intl', property: 'DisplayNames' },
            { object: 'Intl', property: 'Segmenter' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Map', property: 'groupBy' },
            { object: 'Uint8Array', property: 'fromBase64' },
            { property: 'toSorted' },
          ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
        ],
      },
    },
    { files: ['src/presentation/**/*.{ts,tsx}'], rules: restrictImports(DEVICE_LIBRARIES) },
    {
      files: ['src/{domain,data}/**/*.ts'],
      rules: restrictImports([...DEVICE_LIBRARIES, 'react', 'react-*']),
    },
    {
      files: ['**/*.test.{ts,tsx}', 'test/**'],
      env: { jest: true, node: true },
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
