const preset = require('@react-native/jest-preset');

/** Prefixes of the packages that ship TypeScript, Flow or ES modules. */
const UNTRANSPILED_PACKAGES = [
  '@bam.tech',
  '@dr.pogodin',
  '@noble',
  '@op-engineering',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'exifreader',
  'expo',
  'immer',
  'kdbush',
  'react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/../test/support/native/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 300_000 };
