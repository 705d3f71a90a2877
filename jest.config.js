const { transform } = require('jest-expo/ios/jest-preset');

// Workers inherit this value. The zone has a negative UTC offset and daylight saving time, so
// code that confuses a local date with a UTC date fails.
process.env.TZ = 'America/New_York';

const ESM_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'uuid',
  'firebase',
  '@firebase',
  'htmlparser2',
  'domelementtype',
  'domhandler',
  'domutils',
  'dom-serializer',
  'entities',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${ESM_PACKAGE_PREFIXES.join('|')}))`,
  '/node_modules/react-native-(reanimated|worklets)/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

module.exports = {
  // With a cold cache, the first render transforms lazily required modules inside the test body.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'domain',
      preset: 'jest-expo/node',
      testMatch: ['<rootDir>/{domain,tests/config}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: 'jest-expo/ios',
      testMatch: [
        '<rootDir>/{components,hooks,locales,services,stores,utils,tests/screens}/**/*.test.{ts,tsx}',
      ],
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/tests/setup.js'],
      // lucide-react-native and @firebase/util ship .mjs files, which the preset does not transform.
      transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
      transformIgnorePatterns,
    },
  ],
};
