import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import packageJson from '@/package.json';

import { prebuildProject, PROJECT_ROOT } from './prebuildProject';

const PREBUILD_TIMEOUT_MS = 180_000;
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

let outputDirectory: string;

function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function readLibraryManifests(): string[] {
  return Object.keys(packageJson.dependencies)
    .map((name) => path.join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

function listPermissions(manifests: string[], isRemoved: boolean): string[] {
  return (manifests.join('').match(/<uses-permission[^>]*>/g) ?? [])
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => element.replace(/.*android:name="([^"]+)".*/s, '$1'));
}

/** The permissions of the app and its npm libraries, less those that the app's manifest removes. */
function listMergedPermissions(): string[] {
  const appManifest = readOutputFile(MANIFEST_PATH);
  const removedPermissions = listPermissions([appManifest], true);
  const declaredPermissions = new Set(listPermissions([appManifest, ...readLibraryManifests()], false));
  return [...declaredPermissions].filter((permission) => !removedPermissions.includes(permission)).sort();
}

describe('the default build', () => {
  beforeAll(() => {
    outputDirectory = prebuildProject({ platform: 'all' });
  }, PREBUILD_TIMEOUT_MS);
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('has only the Android permissions of reminders and haptics', () => {
    expect(listMergedPermissions()).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  it.each(['android.permission.ACCESS_NETWORK_STATE', 'com.google.android.c2dm.permission.RECEIVE'])(
    'removes %s, which a Maven dependency declares',
    (permission) => {
      expect(listPermissions([readOutputFile(MANIFEST_PATH)], true)).toContain(permission);
    },
  );

  it('disables Android backup', () => {
    expect(readOutputFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  it('does not mirror the Android layout for right-to-left languages', () => {
    expect(readOutputFile(MANIFEST_PATH)).toContain('android:supportsRtl="false"');
  });

  it('keeps the portrait lock on large Android screens', () => {
    expect(readOutputFile(MANIFEST_PATH)).toMatch(
      /PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY" android:value="true"/,
    );
  });

  it('has no iOS entitlement', () => {
    expect(readOutputFile('ios/Fivefold/Fivefold.entitlements')).not.toContain('<key>');
  });

  it('excludes the database directory from iCloud backup before React Native starts', () => {
    expect(readOutputFile('ios/Fivefold/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  it('excludes the directory that the installed expo-sqlite uses', () => {
    expect(readOutputFile('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  it('declares no iOS background mode, file sharing or usage description', () => {
    expect(readOutputFile('ios/Fivefold/Info.plist')).not.toMatch(
      /UIBackgroundModes|UIFileSharingEnabled|UsageDescription/,
    );
  });

  it('uses the identifier app.fivefold on both platforms', () => {
    expect(readOutputFile('android/app/build.gradle')).toContain("applicationId 'app.fivefold'");
    expect(readOutputFile('ios/Fivefold.xcodeproj/project.pbxproj')).toMatch(/BUNDLE_IDENTIFIER = "?app\.fivefold"?;/);
  });

  it('locks the orientation to portrait on both platforms', () => {
    expect(readOutputFile(MANIFEST_PATH)).toContain('android:screenOrientation="portrait"');
    expect(readOutputFile('ios/Fivefold/Info.plist')).not.toContain('Landscape');
  });

  it.each([
    ['values', 'splashscreen_background', LIGHT_COLORS.background],
    ['values-night', 'splashscreen_background', DARK_COLORS.background],
    ['values', 'notification_icon_color', LIGHT_COLORS.primary],
  ])('sets %s/%s to the theme colour', (directory, name, expectedColor) => {
    expect(readOutputFile(`android/app/src/main/res/${directory}/colors.xml`)).toContain(
      `<color name="${name}">${expectedColor}</color>`,
    );
  });

  it('generates the notification icon', () => {
    const drawableDirectory = path.join(outputDirectory, 'android/app/src/main/res/drawable-xxhdpi');

    expect(readdirSync(drawableDirectory)).toContain('notification_icon.png');
  });
});

describe('the development build', () => {
  beforeAll(() => {
    outputDirectory = prebuildProject({ platform: 'android', appVariant: 'development' });
  }, PREBUILD_TIMEOUT_MS);
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('has the INTERNET permission', () => {
    expect(listMergedPermissions()).toContain('android.permission.INTERNET');
  });

  it('uses the identifier app.fivefold.dev', () => {
    expect(readOutputFile('android/app/build.gradle')).toContain("applicationId 'app.fivefold.dev'");
  });
});
