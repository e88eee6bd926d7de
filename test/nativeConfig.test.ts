import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets/images',
  'plugins',
  'src/constants',
];
const ANDROID_MAIN = 'android/app/src/main';
const LIBRARY_MANIFESTS =
  'node_modules/{*,@*/*}/{android,ReactAndroid}/src/main/AndroidManifest.xml';

let projectDirectory: string;

/** Returns a generated file, without whitespace between XML tags. */
function readGenerated(filePath: string) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
}

function findAll(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'lanewise-prebuild-'));
  for (const input of CONFIG_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('Android', () => {
  const readManifest = () => readGenerated(`${ANDROID_MAIN}/AndroidManifest.xml`);

  it('requests only the permissions that the app uses, library manifests included', () => {
    const libraryManifests = globSync(LIBRARY_MANIFESTS, { cwd: ROOT_DIRECTORY }).map((filePath) =>
      readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8'),
    );
    const manifests = [readManifest(), ...libraryManifests].join();
    const declared = findAll(manifests, /<uses-permission[^>]*android:name="([^"]+)"/g);
    const removed = findAll(readManifest(), /android:name="([^"]+)"[^>]*tools:node="remove"/g);

    expect([...new Set(declared).difference(new Set(removed))].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE', // the offline state
      'android.permission.INTERNET', // Premium and opt-in crash reports
      'android.permission.MODIFY_AUDIO_SETTINGS', // Voice Mode
      'android.permission.POST_NOTIFICATIONS', // reminders
      'android.permission.RECEIVE_BOOT_COMPLETED', // reminders after a reboot
      'android.permission.RECORD_AUDIO', // Voice Mode
      'android.permission.SCHEDULE_EXACT_ALARM', // punctual reminders
      'android.permission.VIBRATE', // haptics
      'com.android.vending.BILLING', // Premium
    ]);
  });

  it('declares no service of its own', () => {
    expect(readManifest()).not.toContain('<service');
  });

  it('receives shared text, and nothing else, in a single task', () => {
    const shareFilter =
      /<action android:name="android.intent.action.SEND"\/>(.*?)<\/intent-filter>/g;
    expect(findAll(readManifest(), shareFilter)).toEqual([
      '<data android:mimeType="text/*"/><category android:name="android.intent.category.DEFAULT"/>',
    ]);
    expect(readManifest()).toContain('android:launchMode="singleTask"');
  });

  it('uses the backup rules', () => {
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(readManifest()).toContain('android:fullBackupContent="@xml/backup_rules"');
  });

  it('excludes every domain from cloud backup', () => {
    const rules = readGenerated(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`);
    const [cloudRules] = findAll(rules, /<cloud-backup>(.*)<\/cloud-backup>/g);
    for (const xml of [cloudRules!, readGenerated(`${ANDROID_MAIN}/res/xml/backup_rules.xml`)]) {
      const excludedDomains = findAll(xml, /<exclude domain="(\w+)" path="\." \/>/g);
      expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
      expect(xml).not.toContain('<include');
    }
  });

  it('includes only the database in phone-to-phone transfer', () => {
    expect(readGenerated(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`)).toContain(
      '<device-transfer><include domain="file" path="SQLite" /></device-transfer>',
    );
    const rules = readGenerated(`${ANDROID_MAIN}/res/xml-v28/backup_rules.xml`);
    expect(findAll(rules, /<include (.*?) \/>/g)).toEqual([
      'domain="file" path="SQLite" requireFlags="deviceToDeviceTransfer"',
    ]);
  });

  it('has monochrome and notification icons, and a dark splash screen', () => {
    const resources = `${ANDROID_MAIN}/res`;
    expect(readGenerated(`${resources}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
      '<monochrome',
    );
    const iconPath = path.join(projectDirectory, resources, 'drawable-xhdpi/notification_icon.png');
    expect(existsSync(iconPath)).toBe(true);
    expect(readGenerated(`${resources}/values-night/colors.xml`)).toContain(
      '<color name="splashscreen_background">#121212</color>',
    );
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readGenerated('ios/Lanewise/Info.plist');

  it('asks only for the microphone in a release build', () => {
    expect(findAll(readInfoPlist(), /<key>(\w+UsageDescription)<\/key>/g)).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
    // The first is the development client's, and its build phase removes it from a release.
    expect(readGenerated('ios/Lanewise.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  it('has no background mode and no push entitlement', () => {
    expect(readInfoPlist()).not.toContain('UIBackgroundModes');
    expect(findAll(readGenerated('ios/Lanewise/Lanewise.entitlements'), /<key>(.*?)</g)).toEqual([
      'com.apple.security.application-groups',
    ]);
  });

  it('activates the share extension for text, links and pages', () => {
    const plist = readGenerated('ios/ShareExtension/ShareExtension-Info.plist');
    expect(
      findAll(plist, /NSExtensionActivationSupports(\w+)<\/key>(?:<true|<integer>1)/g),
    ).toEqual(['Text', 'WebURLWithMaxCount', 'WebPageWithMaxCount']);
  });

  it('gives the app and the extension one app group, and registers the URL scheme', () => {
    for (const target of ['Lanewise', 'ShareExtension']) {
      expect(readGenerated(`ios/${target}/${target}.entitlements`)).toContain('group.app.lanewise');
    }
    expect(readInfoPlist()).toContain('<key>CFBundleURLSchemes</key><array><string>lanewise<');
  });
});
