import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build, type Rolldown } from 'vite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DEMO_COUNTY_NAME } from '../../dev/demo/demoCounty';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/demo/testLogins';
import { CONTROL_API_PATH, PHONE_PAGE_PATH } from '../../dev/devPaths';
import {
  createOutputDirectory,
  MOBILE_DIRECTORY,
  readText,
  ROOT_DIRECTORY,
  runTool,
} from './releaseTools';

const SERVER_URL = 'https://release-check.invalid';

const DEV_TEXTS = [
  TEST_PASSWORD,
  DEMO_COUNTY_NAME,
  CONTROL_API_PATH,
  PHONE_PAGE_PATH,
  ...TEST_LOGINS.flatMap(({ email, displayName }) => [email, displayName]),
];

/** Matches a path relative to the repository's root. */
const DEV_MODULE_PATTERN =
  /^(dev|test|bench)\/|\.test\.tsx?$|node_modules\/(@sqlite\.org|better-sqlite3|react-native-web|smtp-server)\//;

const HERMES_COMPILER_PATH = path.join(
  ROOT_DIRECTORY,
  `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);
/** The package has no binary for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform === 'darwin' || process.arch === 'x64';
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const IOS_SOURCE_MAP_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios/build/sourcemaps/0.0.0+0');

function expectNoDevContent(code: string, modulePaths: string[], entryPath: string): void {
  expect(modulePaths).toContain(entryPath);
  expect(modulePaths.filter(modulePath => DEV_MODULE_PATTERN.test(modulePath))).toEqual([]);
  expect(DEV_TEXTS.filter(text => code.includes(text))).toEqual([]);
}

function readDirectoryText(directory: string): string {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readText(path.join(entry.parentPath, entry.name)))
    .join('\n');
}

const outputDirectory = createOutputDirectory();
afterAll(() => rmSync(IOS_SOURCE_MAP_DIRECTORY, { recursive: true, force: true }));

/** The command that Gradle runs for a release. */
function exportAndroidBundle(bundlePath: string, serverUrl: string): Promise<string> {
  return runTool(
    'expo',
    [
      'export:embed',
      '--platform=android',
      '--dev=false',
      '--minify=false',
      `--entry-file=${MOBILE_DIRECTORY}/index.js`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { EXPO_PUBLIC_SERVER_URL: serverUrl },
  );
}

async function buildForAndroid() {
  const bundlePath = path.join(outputDirectory, 'index.android.bundle');
  const bytecodePath = `${bundlePath}.hbc`;
  await exportAndroidBundle(bundlePath, SERVER_URL);
  if (HAS_HERMES_COMPILER)
    await runTool(HERMES_COMPILER_PATH, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ]);
  return { bundlePath, bytecodePath, sourceMapPath: `${bundlePath}.map` };
}

/** Runs the project's script phase with the variables that Xcode and CocoaPods would set. */
async function buildForIos() {
  mkdirSync(path.join(outputDirectory, 'Aftermark.app'));
  await runTool('bash', ['ios/bundle-javascript.sh'], {
    CONFIGURATION: 'Release',
    CONFIGURATION_BUILD_DIR: outputDirectory,
    CURRENT_PROJECT_VERSION: '0',
    EXPO_PUBLIC_SERVER_URL: SERVER_URL,
    HERMES_CLI_PATH: HERMES_COMPILER_PATH,
    MARKETING_VERSION: '0.0.0',
    PROJECT_DIR: path.join(MOBILE_DIRECTORY, 'ios'),
    REACT_NATIVE_PATH: path.join(ROOT_DIRECTORY, 'node_modules/react-native'),
    UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Aftermark.app',
    USE_HERMES: String(HAS_HERMES_COMPILER),
  });
  return {
    bundlePath: path.join(outputDirectory, 'main.jsbundle'),
    bytecodePath: path.join(outputDirectory, 'Aftermark.app/main.jsbundle'),
    sourceMapPath: path.join(IOS_SOURCE_MAP_DIRECTORY, 'main.jsbundle.map'),
  };
}

describe.each([
  ['iOS', buildForIos],
  ['Android', buildForAndroid],
])('the release bundle for %s', (_platform, buildBundle) => {
  let paths: Awaited<ReturnType<typeof buildBundle>>;

  beforeAll(async () => {
    paths = await buildBundle();
  });

  test('has a source map, and holds no test login, demo data or stand-in', () => {
    const { sources } = JSON.parse(readText(paths.sourceMapPath)) as { sources: string[] };
    const modulePaths = sources.map(source => source.replace(/^\//, ''));
    expectNoDevContent(readText(paths.bundlePath), modulePaths, 'mobile/index.js');
  });

  test("holds the server's address and Expo's polyfills for Hermes", () => {
    const code = readText(paths.bundlePath);
    const expectedTexts = [SERVER_URL, "('TextDecoder',", "('URL',", "('URLSearchParams',"];
    expect(expectedTexts.filter(text => !code.includes(text))).toEqual([]);
  });

  test.runIf(HAS_HERMES_COMPILER)('compiles to Hermes bytecode', () => {
    expect(readFileSync(paths.bytecodePath).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });
});

test.each([
  '',
  'http://aftermark.invalid',
  'aftermark.invalid',
  'https://aftermark.invalid/dashboard/',
])('a release build fails with the server address "%s"', async serverUrl => {
  await expect(
    exportAndroidBundle(path.join(outputDirectory, 'invalid.js'), serverUrl),
  ).rejects.toThrow(/protocol https: and no path[^]*EXPO_PUBLIC_SERVER_URL/);
});

describe('the output of `npm run build`', () => {
  test('the server holds no test login, demo data or stand-in', () => {
    const code = ['server/dist', 'server/migrations', 'server/views']
      .map(readDirectoryText)
      .join('\n');
    // esbuild precedes each module with its path.
    const modulePaths = [...code.matchAll(/^\/\/ (\S+\.\w+)$/gm)].map(([, modulePath]) =>
      path.join('server', modulePath!),
    );
    expectNoDevContent(code, modulePaths, 'server/src/main.ts');
  });

  test('the dashboard holds no test login, demo data or stand-in', async () => {
    // The minified output names no modules, so a second build lists them.
    const { output } = (await build({
      configFile: path.join(ROOT_DIRECTORY, 'dashboard/vite.config.ts'),
      logLevel: 'error',
      build: { write: false, minify: false },
    })) as Rolldown.RolldownOutput;
    const modulePaths = output
      .flatMap(file => (file.type === 'chunk' ? file.moduleIds : []))
      .map(moduleId => path.relative(ROOT_DIRECTORY, moduleId));
    expectNoDevContent(readDirectoryText('dashboard/dist'), modulePaths, 'dashboard/src/main.tsx');
  });
});
