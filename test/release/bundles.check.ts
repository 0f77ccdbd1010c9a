import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { build, type Rolldown } from 'vite';
import { beforeAll, describe, expect, test } from 'vitest';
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

/** The command that Gradle and Xcode run for a release. */
function buildPhoneBundle(
  platform: string,
  bundlePath: string,
  serverUrl: string,
): Promise<string> {
  return runTool(
    'expo',
    [
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--entry-file=${MOBILE_DIRECTORY}/index.js`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { EXPO_PUBLIC_SERVER_URL: serverUrl },
  );
}

describe.each(['ios', 'android'])('the release bundle for %s', platform => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);

  beforeAll(async () => {
    await buildPhoneBundle(platform, bundlePath, SERVER_URL);
  });

  test('holds no test login, demo data or stand-in', () => {
    const { sources } = JSON.parse(readText(`${bundlePath}.map`)) as { sources: string[] };
    const modulePaths = sources.map(source => source.replace(/^\//, ''));
    expectNoDevContent(readText(bundlePath), modulePaths, 'mobile/index.js');
  });

  test("holds the server's address and Expo's polyfills for Hermes", () => {
    const code = readText(bundlePath);
    const expectedTexts = [SERVER_URL, "('TextDecoder',", "('URL',", "('URLSearchParams',"];
    expect(expectedTexts.filter(text => !code.includes(text))).toEqual([]);
  });

  test.runIf(HAS_HERMES_COMPILER)('compiles to Hermes bytecode', async () => {
    const bytecodePath = `${bundlePath}.hbc`;
    await runTool(HERMES_COMPILER_PATH, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ]);
    expect(readFileSync(bytecodePath).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });
});

test.each([
  '',
  'http://aftermark.invalid',
  'aftermark.invalid',
  'https://aftermark.invalid/dashboard/',
])('a release build fails with the server address "%s"', async serverUrl => {
  await expect(
    buildPhoneBundle('android', path.join(outputDirectory, 'invalid.js'), serverUrl),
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
