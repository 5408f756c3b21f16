import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const EMULATOR_SETUP_FILE = '<rootDir>/test/support/setUpEmulatorTests.js';

/** Prefixes of the packages that publish untranspiled JSX or ES modules only. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@?tamagui',
  'lucide-react-native',
  'firebase/',
  '@firebase/',
  'd3-',
  'internmap',
  'uuid',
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
    transformIgnorePatterns: ['/node_modules/(?!d3-|internmap)'],
    setupFilesAfterEnv,
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/screens/{,${platform}/}*.test.js`],
    transform: createBabelTransform({ name: 'metro', bundler: 'jest', platform }),
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/@firebase/firestore/',
    ],
    // Uses Firestore's Node build, since its react-native build needs the native XMLHttpRequest.
    moduleNameMapper: { '^@firebase/firestore$': require.resolve('@firebase/firestore') },
    setupFilesAfterEnv: [EMULATOR_SETUP_FILE, '<rootDir>/test/support/setUpScreenTests.js'],
  };
}

export default {
  projects: [
    createNodeProject('unit', ['domain', 'lib']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('emulator', ['rules', 'functions', 'sync', 'dev'], [EMULATOR_SETUP_FILE]),
    createNodeProject('bundles', ['bundles']),
  ],
};
