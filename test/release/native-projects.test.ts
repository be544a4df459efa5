import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'lamplight-prebuild-'));
const manifestPath = 'android/app/src/main/AndroidManifest.xml';
const infoPlistPath = 'ios/Lamplight/Info.plist';

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets/images']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
    stdio: 'pipe',
  });
}, 120_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('requests no microphone, storage, overlay or push permission', () => {
    const pattern = /<uses-permission android:name="([\w.]+)"(?![^>]*tools:node="remove")/g;

    const permissions = Array.from(
      readProjectFile(manifestPath).matchAll(pattern),
      ([, name]) => name
    );

    expect(new Set(permissions)).toEqual(
      new Set([
        'android.permission.FOREGROUND_SERVICE',
        'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
        'android.permission.INTERNET',
        'android.permission.MODIFY_AUDIO_SETTINGS',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.VIBRATE',
      ])
    );
  });

  test.each([
    ['turns automatic backup off', 'android:allowBackup="false"'],
    ['plays audio in the background', 'android:foregroundServiceType="mediaPlayback"'],
    ['rotates', 'android:screenOrientation="unspecified"'],
    ['opens lamplight:// links', 'android:scheme="lamplight"'],
    ['has a notification icon', '@drawable/notification_icon'],
  ])('%s', (_title, expectedText) => {
    expect(readProjectFile(manifestPath)).toContain(expectedText);
  });

  test('has an adaptive icon', () => {
    const iconPath = 'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml';

    expect(existsSync(path.join(projectDirectory, iconPath))).toBe(true);
  });

  test.each([
    ['b+zh+Hans', '灯下'],
    ['b+zh+Hant', '燈下'],
  ])('in locale %s is named %s', (locale, expectedName) => {
    const strings = readProjectFile(`android/app/src/main/res/values-${locale}/strings.xml`);

    expect(strings).toContain(expectedName);
  });
});

describe('iOS', () => {
  test('declares only the permission that Save Image in the share sheet needs', () => {
    expect(readProjectFile(infoPlistPath).match(/\w+UsageDescription/g)).toEqual([
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  test('has no push entitlement', () => {
    expect(readProjectFile('ios/Lamplight/Lamplight.entitlements')).not.toContain(
      'aps-environment'
    );
  });

  test('has audio as its only background mode', () => {
    expect(readProjectFile(infoPlistPath)).toContain(
      '<key>UIBackgroundModes</key><array><string>audio</string></array>'
    );
  });

  test('rotates', () => {
    expect(readProjectFile(infoPlistPath)).toContain('UIInterfaceOrientationLandscapeLeft');
  });

  test('targets iPhone and iPad', () => {
    expect(readProjectFile('ios/Lamplight.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"'
    );
  });

  test('excludes the databases and audio from backup before React Native starts', () => {
    expect(readProjectFile('ios/Lamplight/AppDelegate.swift')).toMatch(
      /\["SQLite","audio"\].*isExcludedFromBackup = true.*startReactNative/s
    );
  });

  test.each([
    ['zh-Hans', '灯下'],
    ['zh-Hant', '燈下'],
  ])('in locale %s is named %s', (locale, expectedName) => {
    const strings = readProjectFile(`ios/Lamplight/Supporting/${locale}.lproj/InfoPlist.strings`);

    expect(strings).toContain(expectedName);
  });
});
