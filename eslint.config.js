const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory may import from its own entry and from later layers only.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['stores', 'services'],
  ['domain'],
  ['utils'],
  ['constants'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `./${directory}`,
    from: [...LAYERS.slice(0, layerIndex + 1).flat(), 'dev', 'tests']
      .filter((other) => other !== directory)
      .map((other) => `./${other}`),
  })),
);

const BARREL_PACKAGES = [
  'lucide-react-native',
  'date-fns',
  'es-toolkit',
  '@expo-google-fonts/lora',
  '@expo-google-fonts/poppins',
];
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'functions/lib/', 'test-results/', 'expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    // tsc reports the same errors without parsing node_modules.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Configuration files run in Node, where process.env is not inlined.
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: BARREL_PACKAGES.map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import by subpath: Metro bundles every module of a barrel file.',
          })),
        },
      ],
    },
  },
  {
    files: [`{${LAYERS.flat().join(',')},locales}/**/*.{ts,tsx}`, '*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './*.tsx', from: './dev' },
            { target: '.', from: './functions', except: ['./src/contracts'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter'].map(
            (property) => ({ object: 'Intl', property }),
          ),
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers. Spread the iterator first.',
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
