const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  'uniwind',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/test/css-stub.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@rules/(.*)$': '<rootDir>/server/src/rules/$1',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  clearMocks: true,
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 60_000,
};
