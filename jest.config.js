const { availableParallelism } = require('node:os');

// Expo's own fetch needs a native module; this keeps Node's, which reaches the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ESM_PACKAGES = ['p-limit', 'yocto-queue', 'encoding-sniffer', '@exodus/bytes', 'jose'];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'sonner-native',
  '@shopify/flash-list',
  '@gorhom',
];

const ROOT_ALIAS = { '^~/(.*)$': '<rootDir>/$1' };
const GENERATED_PATHS = ['<rootDir>/.cache/', '<rootDir>/(dev/)?(functions/)?dist/'];

const excludePackages = (names) => [`/node_modules/(?!${names.join('|')})`];

function createNodeProject(displayName, overrides) {
  return {
    displayName,
    testEnvironment: 'node',
    transform: { '\\.(tsx?|m?js)$': '<rootDir>/tests/jest/esbuildTransformer.js' },
    transformIgnorePatterns: excludePackages(ESM_PACKAGES),
    moduleNameMapper: ROOT_ALIAS,
    modulePathIgnorePatterns: GENERATED_PATHS,
    setupFilesAfterEnv: ['<rootDir>/tests/jest/setUpNode.ts'],
    ...overrides,
  };
}

function createPhoneProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.tsx`),
    transform: { '\\.[jt]sx?$': ['<rootDir>/tests/jest/phoneTransformer.js', { platform }] },
    resolver: '<rootDir>/tests/jest/phoneResolver.js',
    transformIgnorePatterns: excludePackages([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/jest/emptyModule.js',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...ROOT_ALIAS,
    },
    modulePathIgnorePatterns: GENERATED_PATHS,
    setupFilesAfterEnv: ['<rootDir>/tests/jest/setUpPhone.ts'],
  };
}

module.exports = {
  // Jest's default is one worker on two cores, which would idle while its test waits for a server.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testSequencer: '<rootDir>/tests/jest/cacheSequencer.js',
  reporters: ['default', '<rootDir>/tests/jest/totalsReporter.js'],
  projects: [
    createNodeProject('node', {
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/browser/'],
    }),
    createNodeProject('browser', { testMatch: ['<rootDir>/tests/browser/**/*.test.ts'] }),
    createPhoneProject('ios', ['tests/acceptance', 'tests/screens', 'components', 'lib']),
    createPhoneProject('android', ['tests/acceptance']),
  ],
};
