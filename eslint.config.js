import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Layers of mobile/src, highest first. A layer imports only from the layers after it. */
const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['usecases'],
  ['sync'],
  ['repositories'],
  ['database'],
  ['services', 'theme', 'config', 'types', 'utils'],
];

const NON_PRODUCTION_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|bench)/',
  message: 'Production code must not import from dev/, test/ or bench/.',
};

const NATIVE_IMPORTS = {
  group: [
    '**/native/*',
    '@bam.tech/*',
    '@dr.pogodin/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@sentry/*',
    'expo',
    'expo-*',
    'react-native-background-fetch',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-inappbrowser-reborn',
    'react-native-keychain',
    'react-native-maps',
    'react-native-share',
    'react-native-vision-camera',
  ],
  message: 'Only mobile/src/services/native imports native libraries. Use a device interface.',
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictMobileLayer(directories, layerIndex) {
  const higherLayers = MOBILE_LAYERS.slice(0, layerIndex).flat();
  const upwardImports = higherLayers.map(directory => ({
    regex: `^(\\.\\./)+${directory}(/|$)`,
    message: `${directories.join(', ')} must not import from the higher layer ${directory}.`,
  }));
  return restrictImports(
    directories.map(directory => `mobile/src/${directory}/**`),
    [NON_PRODUCTION_IMPORTS, NATIVE_IMPORTS, ...upwardImports],
    ['mobile/src/services/native/**'],
  );
}

export default defineConfig(
  globalIgnores(['**/dist', '.dev-data', 'test-results', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  restrictImports(['{domain,api-client,mobile,server,dashboard}/**'], [NON_PRODUCTION_IMPORTS]),
  MOBILE_LAYERS.map(restrictMobileLayer),
);
