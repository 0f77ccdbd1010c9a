import { readdirSync } from 'node:fs';
import path from 'node:path';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/*
 * The directories of each package's src/, highest layer first. A directory imports only from those
 * after it, and from those that share its nested array. A new directory needs an entry.
 */
const DOMAIN_LAYERS = [
  'api',
  'imports',
  'reports',
  'overview',
  'sync',
  'coverage',
  'baseMap',
  'photoMatching',
  'form',
  'properties',
  'duplicates',
  'search',
  'addresses',
  'assessments',
  'photos',
  'incidents',
  'municipalities',
  'restores',
  'sessions',
  'users',
  'presentation',
  'geography',
];

const SERVER_LAYERS = [
  'cli',
  'openapi',
  'hostedPages',
  'imports',
  'reports',
  'exports',
  'overview',
  'sync',
  'live',
  'desk',
  'coverage',
  'baseMap',
  'recordHandlers',
  'writes',
  'properties',
  'duplicates',
  'restores',
  'assessments',
  'photos',
  'addresses',
  'dataFiles',
  'incidents',
  'municipalities',
  'places',
  'organizations',
  'users',
  'mail',
  'auth',
  'database',
  'http',
];

const MOBILE_LAYERS = [
  'navigation',
  'screens',
  ['components', 'hooks'],
  'store',
  'usecases',
  'sync',
  'repositories',
  'database',
  'rules',
  'geometry',
  ['services', 'theme', 'config', 'types'],
];

const NON_PRODUCTION_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|bench)/',
  message: 'Production code must not import from dev/, test/ or bench/.',
};

const SUBDIRECTORY_IMPORTS = {
  regex: '^\\./.+/',
  message: 'The files directly in domain/src are its lowest layer.',
};

const NATIVE_IMPORTS = {
  group: [
    '**/native/*',
    '@bam.tech/*',
    '@dr.pogodin/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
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

function forbidDirectories(directories) {
  return directories.map(directory => ({
    regex: `^(\\.\\./)+${directory}(/|$)`,
    message: `${directory}/ is in a higher layer. See the layer tables in eslint.config.js.`,
  }));
}

function restrictLayers(sourceDirectory, layers, patterns = [], ignores = []) {
  return readdirSync(path.join(import.meta.dirname, sourceDirectory), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(({ name }) => {
      const layerIndex = layers.findIndex(layer => [layer].flat().includes(name));
      if (layerIndex === -1) throw new Error(`${sourceDirectory}/${name} is in no layer table.`);
      const upwardImports = forbidDirectories(layers.slice(0, layerIndex).flat());
      return restrictImports(
        [`${sourceDirectory}/${name}/**`],
        [NON_PRODUCTION_IMPORTS, ...patterns, ...upwardImports],
        ignores,
      );
    });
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
  restrictImports(
    ['domain/src/*.ts'],
    [NON_PRODUCTION_IMPORTS, SUBDIRECTORY_IMPORTS],
    ['domain/src/index.ts'],
  ),
  restrictLayers('domain/src', DOMAIN_LAYERS),
  restrictLayers('server/src', SERVER_LAYERS),
  restrictLayers('mobile/src', MOBILE_LAYERS, [NATIVE_IMPORTS], ['mobile/src/services/native/**']),
);
