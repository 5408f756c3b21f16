/** Prefixes of the packages that publish untranspiled JSX or ES modules only. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@?tamagui',
  'lucide-react-native',
  '@?firebase',
  'd3-',
  'internmap',
];

function matchTests(directories) {
  return directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`);
}

function createBabelTransform(caller) {
  const transformer = ['babel-jest', { presets: ['babel-preset-expo'], caller }];
  return { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer };
}

function createNodeProject(displayName, directories, setupFilesAfterEnv = []) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: matchTests(directories),
    transform: createBabelTransform({ name: 'metro', platform: 'web', isServer: true }),
    setupFilesAfterEnv,
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: matchTests(['screens']),
    transform: createBabelTransform({ name: 'metro', bundler: 'jest', platform }),
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.js'],
  };
}

export default {
  projects: [
    createNodeProject('unit', ['domain', 'lib']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject(
      'emulator',
      ['rules', 'functions', 'sync', 'dev'],
      ['<rootDir>/test/support/setUpEmulatorTests.js'],
    ),
    createNodeProject('bundles', ['bundles']),
  ],
};
