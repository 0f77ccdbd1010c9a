import { PHONE_REDIRECT_URI } from '@aftermark/domain';
import { XMLParser } from 'fast-xml-parser';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import xcode from 'xcode';
import { version } from '../../mobile/package.json';
import { DARK_THEME, LIGHT_THEME } from '../../mobile/src/theme/themes';
import { MOBILE_DIRECTORY, readText, runTool } from './releaseTools';

const plist = createRequire(import.meta.url)('@expo/plist').default;

const ANDROID_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android');
const ANDROID_SOURCE_DIRECTORY = path.join(ANDROID_DIRECTORY, 'app/src/main');
const IOS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios');
const REDIRECT_URL = new URL(PHONE_REDIRECT_URI);
const URL_SCHEME = REDIRECT_URL.protocol.slice(0, -1);

function parseAndroidXml(filePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readText(path.join(ANDROID_SOURCE_DIRECTORY, filePath)), true);
}

describe('Android', () => {
  const { application, 'uses-permission': permissions } =
    parseAndroidXml('AndroidManifest.xml').manifest;

  test('requests camera and location, and removes the storage permissions', () => {
    expect(permissions).toEqual([
      { name: 'android.permission.INTERNET' },
      { name: 'android.permission.CAMERA' },
      { name: 'android.permission.ACCESS_COARSE_LOCATION' },
      { name: 'android.permission.ACCESS_FINE_LOCATION' },
      { name: 'android.permission.ACCESS_MEDIA_LOCATION' },
      { name: 'android.permission.READ_EXTERNAL_STORAGE', node: 'remove' },
      { name: 'android.permission.WRITE_EXTERNAL_STORAGE', node: 'remove' },
    ]);
  });

  test('disables backup and device transfer, and leaves cleartext to the build type', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
      usesCleartextTraffic: '${usesCleartextTraffic}',
    });
    const exclusions = { exclude: expect.arrayContaining([{ domain: 'file', path: '.' }]) };
    expect(parseAndroidXml('res/xml/data_extraction_rules.xml')['data-extraction-rules']).toEqual({
      'cloud-backup': exclusions,
      'device-transfer': exclusions,
    });
  });

  test('delivers the sign-in redirect to the running activity', () => {
    expect(application.activity.launchMode).toBe('singleTask');
    expect(application.activity['intent-filter']).toContainEqual(
      expect.objectContaining({
        data: { scheme: URL_SCHEME, host: REDIRECT_URL.host, path: REDIRECT_URL.pathname },
      }),
    );
  });

  test('every resource file is well-formed, and every referenced file exists', () => {
    const filePaths = readdirSync(ANDROID_SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' });
    const documents = filePaths.filter(filePath => filePath.endsWith('.xml')).map(parseAndroidXml);
    const references = JSON.stringify(documents).match(/@(drawable|mipmap|xml)\/\w+/g)!;
    const resourceNames = filePaths.map(filePath =>
      filePath.replace(/^res\/([a-z]+).*\/(\w+)\.\w+$/, '@$1/$2'),
    );
    expect(resourceNames).toEqual(expect.arrayContaining(references));
  });

  test.each([
    ['values', LIGHT_THEME],
    ['values-night', DARK_THEME],
  ])("%s has the theme's colors", (directory, { colors }) => {
    expect(parseAndroidXml(`res/${directory}/colors.xml`).resources.color).toEqual(
      expect.arrayContaining([
        { name: 'accent', '#text': colors.accent },
        { name: 'page', '#text': colors.page },
      ]),
    );
  });

  test.each([
    ['settings.gradle', 'expoAutolinking.useExpoModules()'],
    ['build.gradle', 'apply plugin: "expo-root-project"'],
    ['gradle.properties', 'edgeToEdgeEnabled=true'],
    ['app/build.gradle', 'bundleCommand = "export:embed"'],
    ['app/build.gradle', 'signingConfig signingConfigs.release'],
    ['app/build.gradle', `versionName "${version}"`],
    ['app/src/main/java/org/aftermark/app/MainActivity.kt', 'ReactActivityDelegateWrapper('],
    ['app/src/main/java/org/aftermark/app/MainActivity.kt', 'String = "main"'],
    ['app/src/main/java/org/aftermark/app/MainApplication.kt', 'ExpoReactHostFactory.'],
  ])('%s contains %s', (filePath, expectedText) => {
    expect(readText(path.join(ANDROID_DIRECTORY, filePath))).toContain(expectedText);
  });
});

describe('iOS', () => {
  const readIosText = (filePath: string): string => readText(path.join(IOS_DIRECTORY, filePath));

  test('Info.plist declares the usage strings, URL scheme, background task and font', () => {
    const usageString = expect.stringMatching(/^Aftermark/);
    expect(plist.parse(readIosText('Aftermark/Info.plist'))).toMatchObject({
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
      CFBundleDisplayName: 'Aftermark',
      CFBundleURLTypes: [{ CFBundleURLSchemes: [URL_SCHEME] }],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      NSCameraUsageDescription: usageString,
      NSLocationTemporaryUsageDescriptionDictionary: { PropertyAddress: usageString },
      NSLocationWhenInUseUsageDescription: usageString,
      NSPhotoLibraryUsageDescription: usageString,
      UIAppFonts: ['Ionicons.ttf'],
      UIBackgroundModes: ['fetch'],
    });
  });

  test('the privacy manifest declares no tracking and a reason to read the free space', () => {
    expect(plist.parse(readIosText('Aftermark/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        expect.objectContaining({
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
        }),
      ]),
    });
  });

  test("the Xcode project bundles its resources and targets Expo's minimum iOS version", () => {
    const project = xcode
      .project(path.join(IOS_DIRECTORY, 'Aftermark.xcodeproj/project.pbxproj'))
      .parseSync();
    expect(project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid).files).toMatchObject([
      { comment: 'PrivacyInfo.xcprivacy in Resources' },
      { comment: 'Images.xcassets in Resources' },
    ]);
    expect(String(project.getBuildProperty('IPHONEOS_DEPLOYMENT_TARGET', 'Release'))).toBe('16.4');
    expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(version);
  });

  test('the app icon has 1024 pixels and no alpha channel, as the App Store requires', async () => {
    const iconPath = path.join(
      IOS_DIRECTORY,
      'Aftermark/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );
    expect(await sharp(iconPath).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  test.each([
    ['Podfile', 'use_expo_modules!'],
    ['Podfile', "pod 'react-native-maps/Google'"],
    ['Podfile', "setup_permissions(['LocationAccuracy', 'LocationWhenInUse'])"],
    ['bundle-javascript.sh', 'BUNDLE_COMMAND=export:embed'],
    ['Aftermark/AppDelegate.swift', 'class AppDelegate: ExpoAppDelegate'],
    ['Aftermark/AppDelegate.swift', 'withModuleName: "main"'],
    ['Aftermark/AppDelegate.swift', 'TSBackgroundFetch.sharedInstance().didFinishLaunching()'],
    ['Aftermark/AppDelegate.swift', 'isExcludedFromBackup = true'],
  ])('%s contains %s', (filePath, expectedText) => {
    expect(readIosText(filePath)).toContain(expectedText);
  });
});

test('Gradle and Xcode receive a build setting without other output', async () => {
  const name = 'EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY';
  const output = await runTool('node', ['scripts/printBuildSetting.cjs', 'production', name], {
    [name]: 'maps-key',
  });
  expect(output).toBe('maps-key');
});
