// Without this, jest-expo replaces `fetch` with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@firebase',
  '@react-native',
  '@shopify/flash-list',
  'cheap-ruler',
  'd3-',
  'expo',
  'firebase/',
  'internmap',
  'react-native',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['babel-jest', { caller: { platform: 'web', isServer: true } }] },
  transformIgnorePatterns: [...sharedOptions.transformIgnorePatterns, '/node_modules/@?firebase/'],
};

function createPhoneProject(platform, directories) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/{${directories.join(',')}}/**/*.test.{ts,tsx}`],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  };
}

const PLATFORM_DEPENDENT_DIRECTORIES = ['components', 'services/device', 'tests/screens'];

module.exports = {
  // With an empty cache, the first screen test transforms the whole app.
  testTimeout: 300_000,
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/{admin,dev,domain,functions,plugins,scripts}/**/*.test.ts'],
    },
    createPhoneProject('ios', [
      ...PLATFORM_DEPENDENT_DIRECTORIES,
      'hooks',
      'locales',
      'services',
      'store',
    ]),
    createPhoneProject('android', PLATFORM_DEPENDENT_DIRECTORIES),
    {
      ...nodeOptions,
      displayName: 'backend',
      testMatch: ['<rootDir>/**/*.emulator.test.ts'],
      testPathIgnorePatterns: ['/node_modules/'],
    },
  ],
};
