const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'firebase',
  '@firebase',
  're2js',
  '@shopify/flash-list',
  '@gorhom',
  'immer',
  '@reduxjs',
  'react-redux',
  'p-retry',
  'p-timeout',
  'is-network-error',
];

const modulePathIgnorePatterns = ['<rootDir>/.data/', '<rootDir>/dist/'];

function createPhoneProject(platform, testMatch) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns,
    testEnvironment: '<rootDir>/tests/support/phone/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone/setup.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }], '\\.mjs$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@tests/(.*)$': '<rootDir>/tests/$1',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    },
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/tests/acceptance/*.test.tsx';

module.exports = {
  // The tests mostly wait for the emulators, so this many workers also pay off on two cores.
  maxWorkers: 3,
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/tests/support/node-environment.js',
      testMatch: [
        '<rootDir>/{domain,functions,dev}/**/*.test.ts',
        '<rootDir>/tests/{rules,functions,project}/**/*.test.ts',
      ],
      modulePathIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/tests/support/node-setup.ts'],
      transform: { '\\.tsx?$': '<rootDir>/tests/support/esbuild-transformer.js' },
    },
    createPhoneProject('ios', [
      ACCEPTANCE_TESTS,
      '<rootDir>/src/**/*.test.{ts,tsx}',
      '<rootDir>/tests/phone/*.test.tsx',
    ]),
    createPhoneProject('android', [ACCEPTANCE_TESTS]),
  ],
};
