const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer imports only from the layers after it.
const layers = [
  'app',
  'features',
  'device',
  'export',
  'services',
  'chart',
  'store',
  'packs',
  'render',
  'ui',
  'catalog',
  'domain',
];
const features = ['startup', 'planner', 'voyages', 'itineraries', 'share', 'settings'];

const importZones = [
  ...layers.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: layers.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: `Imports point down: ${layers.join(' > ')}.`,
  })),
  ...features.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'A feature reaches another feature by its route.',
  })),
  {
    target: ['./src/app', './src/features', './src/AppRoot.tsx', './dev'],
    from: './src/device',
    message: 'Only index.ts imports src/device.',
  },
];
const developmentZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './e2e', './bench', './scripts'],
  message: 'Production code imports no development code.',
};

const rootImports = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the package root adds 1.9 MB.',
  },
];
const deviceModules = {
  group: [
    'react-native-maps',
    'expo-sqlite',
    'expo-file-system',
    'expo-print',
    'expo-sharing',
    'expo-network',
    'expo-haptics',
    'expo-document-picker',
    '@react-native-community/datetimepicker',
  ],
  allowTypeImports: true,
  message: 'Native modules belong in src/device, behind Services.',
};
const frameworkModules = {
  group: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*', '@shopify/*', 'tinybase', 'tinybase/*'],
  message: 'src/domain is pure TypeScript.',
};

const missingHermesApis = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'DurationFormat', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((api) => ({ ...api, message: 'Hermes and React Native do not provide it.' }));

const testFiles = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '.expo/', '.coastline-env/', 'ios/'] },
  expoConfig,
  { rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] } },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...importZones, developmentZone] }],
      'no-restricted-imports': ['error', { paths: rootImports, patterns: [deviceModules] }],
      'no-restricted-properties': [
        'error',
        ...missingHermesApis,
        { object: 'Platform', message: 'Platform differences belong in Services.' },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'crypto', 'WebAssembly'],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['src/device/**/*.{ts,tsx}'], rules: { 'no-restricted-imports': ['error', { paths: rootImports }] } },
  { files: ['src/domain/**/*.ts'], rules: { 'no-restricted-imports': ['error', { patterns: [frameworkModules] }] } },
]);
