import { readFileSync } from 'node:fs';
import path from 'node:path';

import { darkPalette, lightPalette } from '../../src/theme/palette';
import {
  findFiles,
  parsePermissions,
  parsePrivacyReasons,
  parseRequestedPermissions,
} from './manifests';
import { createProjectCopy, PROJECT_ROOT, type ProjectCopy } from './projectCopy';

const LIBRARY_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules');

let project: ProjectCopy;

function readLibraryFiles(pattern: RegExp): string[] {
  return findFiles(LIBRARY_DIRECTORY, pattern).map((filePath) => readFileSync(filePath, 'utf8'));
}

function readAndroidManifest(sourceSet = 'main'): string {
  return project.readFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
}

beforeAll(() => {
  project = createProjectCopy();
  project.runExpo('prebuild', '--no-install');
});

afterAll(() => project.deleteCopy());

describe('the Android project', () => {
  test('requests permissions only for the microphone, the reminder and haptics', () => {
    expect(parseRequestedPermissions(readAndroidManifest()).sort()).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('blocks %s in the main manifest', (name) => {
    expect(parsePermissions(readAndroidManifest())).toContainEqual({ name, isBlocked: true });
  });

  test('allows or blocks every permission that an installed library declares', () => {
    const libraryPermissions =
      readLibraryFiles(/AndroidManifest\w*\.xml$/).flatMap(parseRequestedPermissions);
    const configuredPermissions = parsePermissions(readAndroidManifest()).map(({ name }) => name);

    expect(libraryPermissions).toContain('android.permission.VIBRATE');
    expect(libraryPermissions.filter((name) => !configuredPermissions.includes(name))).toEqual([]);
  });

  test.each(['debug', 'debugOptimized'])('restores INTERNET in the %s manifest', (sourceSet) => {
    expect(readAndroidManifest(sourceSet)).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>',
    );
  });

  test.each([
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:supportsRtl="false"',
  ])('sets %s', (attribute) => {
    expect(readAndroidManifest()).toContain(attribute);
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes the database directory from %s',
    (section) => {
      const rules = project.readFile('android/app/src/main/res/xml/data_extraction_rules.xml');
      const sectionRules = new RegExp(`<${section}>.*</${section}>`, 's').exec(rules)?.[0];
      expect(sectionRules).toContain('<exclude domain="file" path="."/>');
    },
  );

  test('keeps the haptics classes when minifying', () => {
    expect(project.readFile('android/app/proguard-rules.pro')).toContain(
      '-keep class expo.modules.haptics.** { *; }',
    );
  });

  test.each([
    ['values', lightPalette],
    ['values-night', darkPalette],
  ])('matches the palette in %s', (directory, palette) => {
    const colors = project.readFile(`android/app/src/main/res/${directory}/colors.xml`);
    expect(colors).toContain(`<color name="splashscreen_background">${palette.page}<`);
    expect(colors).toContain(`<color name="colorAccent">${palette.brand.foreground}<`);
  });
});

describe('the iOS project', () => {
  test('excludes Documents/SQLite from backup before React Native starts', () => {
    expect(project.readFile('ios/Thaw/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*\.documentDirectory.*"SQLite".*createDirectory.*isExcludedFromBackup = true.*setResourceValues.*ExpoReactNativeFactory\(/s,
    );
  });

  test('excludes the directory that expo-sqlite uses', () => {
    const modulePath = path.join(LIBRARY_DIRECTORY, 'expo-sqlite/ios/SQLiteModule.swift');
    expect(readFileSync(modulePath, 'utf8')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  test('declares no tracking and no collected data', () => {
    const privacyManifest = project.readFile('ios/Thaw/PrivacyInfo.xcprivacy');
    expect(privacyManifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(privacyManifest).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  test("declares exactly the reasons in the installed libraries' privacy manifests", () => {
    const libraryReasons = readLibraryFiles(/\.xcprivacy$/).flatMap(parsePrivacyReasons);
    const appReasons = parsePrivacyReasons(project.readFile('ios/Thaw/PrivacyInfo.xcprivacy'));

    expect(libraryReasons).toContain('NSPrivacyAccessedAPICategoryUserDefaults CA92.1');
    expect(new Set(appReasons)).toEqual(new Set(libraryReasons));
  });
});
