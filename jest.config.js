// "rules" runs pure code on bare Node; "app" runs whatever imports React Native.
const rulesFolders = ['contract', 'database', 'domain', 'i18n', 'plugins'];

const shippedAsSource = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  '@exodus',
  'react-redux',
  'immer',
  'nanoid',
  'color',
  'tinyqueue',
];

const shared = {
  // Looking up a global is slow inside Jest's sandbox. Date is left out for fake timers to replace.
  sandboxInjectedGlobals: [
    'Array',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
    'Symbol',
  ],
  testEnvironment: '<rootDir>/test/support/environment.js',
  transformIgnorePatterns: [
    `/node_modules/(?!${shippedAsSource.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: rulesFolders.map((folder) => `<rootDir>/test/${folder}/**/*.test.js`),
    },
    {
      ...shared,
      displayName: 'app',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
      testPathIgnorePatterns: rulesFolders.map((folder) => `<rootDir>/test/${folder}/`),
      setupFilesAfterEnv: ['<rootDir>/test/support/nativeLibraries.js'],
      // The compiled file has lost its worklets.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
  ],
};
