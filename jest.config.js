const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  fakeTimers: { enableGlobally: true },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['./test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  // The first test of a file includes the transformation of the whole app on a cold cache.
  testTimeout: 120_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
