import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import manifest from '../../mobile/package.json';
import {
  createOutputDirectory,
  MOBILE_DIRECTORY,
  readText,
  ROOT_DIRECTORY,
  runTool,
} from './releaseTools';

const outputDirectory = createOutputDirectory();

function findPackageDirectory(packageName: string): string {
  return [MOBILE_DIRECTORY, ROOT_DIRECTORY]
    .map(directory => path.join(directory, 'node_modules', packageName))
    .find(existsSync)!;
}

function readPackageText(packageName: string, filePath: string): string {
  return readText(path.join(findPackageDirectory(packageName), filePath));
}

async function runAutolinking(command: string, platform: string) {
  return JSON.parse(
    await runTool('expo-modules-autolinking', [command, '--json', '--platform', platform]),
  );
}

test('no native module is installed twice', async () => {
  expect(await runTool('expo-modules-autolinking', ['verify'])).toContain('Everything is fine');
});

test.each(['ios', 'android'])(
  'every dependency with native code is linked on %s',
  async platform => {
    const { dependencies } = await runAutolinking('react-native-config', platform);
    const { modules } = await runAutolinking('resolve', platform);
    const linkedNames = [
      ...Object.keys(dependencies),
      ...modules.map(({ packageName }: { packageName: string }) => packageName),
    ];
    const expectedNames = Object.keys(manifest.dependencies).filter(name =>
      existsSync(path.join(findPackageDirectory(name), 'android')),
    );
    expect(expectedNames).toContain('expo-image');
    expect(linkedNames).toEqual(expect.arrayContaining(expectedNames));
  },
);

test('no pod uses AssetsLibrary, which the iOS 26 SDK obsoletes', async () => {
  const { dependencies, reactNativePath } = await runAutolinking('react-native-config', 'ios');
  const { modules } = await runAutolinking('resolve', 'ios');
  const podDirectories = [
    reactNativePath,
    ...Object.values<{ root: string }>(dependencies).map(({ root }) => root),
    ...modules.flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir)),
  ];
  const sourcePaths = [...new Set(podDirectories)].flatMap(directory =>
    readdirSync(directory, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile() && /\.(h|m|mm|swift|podspec)$/.test(entry.name))
      .map(entry => path.join(entry.parentPath, entry.name)),
  );
  expect(sourcePaths.map(filePath => path.basename(filePath))).toEqual(
    expect.arrayContaining(['ImageResizer.mm', 'ExpoImage.podspec']),
  );
  const usagePattern = /\b(AssetsLibrary\b|ALAsset)/;
  expect(sourcePaths.filter(filePath => usagePattern.test(readText(filePath)))).toEqual([]);
});

test.each([
  ['ios', 'RCTAppDependencyProvider.mm'],
  ['android', 'NativeReactNativeFsSpec.java'],
])("codegen accepts every library's specification for %s", async (platform, expectedFileName) => {
  await runTool('react-native', [
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    outputDirectory,
  ]);
  const entries = readdirSync(outputDirectory, { recursive: true, withFileTypes: true });
  expect(entries.map(entry => entry.name)).toContain(expectedFileName);
});

test('op-sqlite reads the SQLCipher setting from mobile/package.json, not the workspace root', () => {
  expect(manifest['op-sqlite'].sqlcipher).toBe(true);
  expect(readPackageText('@op-engineering/op-sqlite', 'android/build.gradle')).toContain(
    'new File("$rootDir/../package.json")',
  );
  expect(readPackageText('@op-engineering/op-sqlite', 'op-sqlite.podspec')).toContain(
    'File.dirname(File.dirname(podfile_path.to_s)), "package.json"',
  );
});

test('the Ionicons package copies its font into both apps', () => {
  const packageName = '@react-native-vector-icons/ionicons';
  expect(readdirSync(path.join(findPackageDirectory(packageName), 'fonts'))).toEqual([
    'Ionicons.ttf',
  ]);
  expect(readPackageText(packageName, 'android/build.gradle')).toContain(
    'preBuild.dependsOn(copyFonts)',
  );
  expect(readPackageText(packageName, 'react-native-vector-icons-ionicons.podspec')).toContain(
    "s.resources = 'fonts/*.ttf'",
  );
});

test('the patches are applied', () => {
  expect(
    readPackageText('@bam.tech/react-native-image-resizer', 'react-native-image-resizer.podspec'),
  ).not.toContain('RCT-Folly');
  expect(
    readPackageText(
      'react-native-image-picker',
      'android/src/main/java/com/imagepicker/Utils.java',
    ),
  ).not.toContain(' uri = getAppSpecificStorageUri');
});
