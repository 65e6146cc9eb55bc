import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { registerCleanup } from '../support/cleanup';

const USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSBluetoothPeripheralUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const readAppFile = path => readFileSync(`ios/Dukanike/${path}`, 'utf8');

function runSettingsScript(settings) {
  const directory = mkdtempSync(`${tmpdir()}/dukanike-`);
  registerCleanup(() => rmSync(directory, { recursive: true }));
  const env = {
    PATH: process.env.PATH,
    SRCROOT: `${directory}/ios`,
    TARGET_BUILD_DIR: directory,
    UNLOCALIZED_RESOURCES_FOLDER_PATH: 'app',
    ...settings,
  };
  return {
    directory,
    ...spawnSync('bash', ['ios/scripts/apply-build-settings.sh'], { env, encoding: 'utf8' }),
  };
}

it.each([
  'Info.plist',
  'en.lproj/InfoPlist.strings',
  'fr.lproj/InfoPlist.strings',
  'rw.lproj/InfoPlist.strings',
])('has every usage description in %s', path => {
  expect(
    readAppFile(path)
      .match(/NS\w+UsageDescription/g)
      .sort(),
  ).toEqual(USAGE_KEYS);
});

it.each([
  ['UISceneDelegateClassName', 'SceneDelegate'],
  ['UIBackgroundModes', 'location'],
  ['UIAppFonts', 'Ionicons.ttf'],
])('sets %s to %s', (key, value) => {
  expect(readAppFile('Info.plist')).toMatch(
    new RegExp(`${key}</key>\\s*(<array>\\s*)?<string>.*${value}<`),
  );
});

it.each([
  'SceneDelegate.swift in Sources',
  'CrashReporterModule.mm in Sources',
  'PrivacyCoverModule.mm in Sources',
  'InfoPlist.strings in Resources',
  'PrivacyInfo.xcprivacy in Resources',
])('builds %s', entry => {
  expect(readFileSync('ios/Dukanike.xcodeproj/project.pbxproj', 'utf8')).toContain(
    `/* ${entry} */,`,
  );
});

it('fails a release build, naming the missing settings', () => {
  expect(runSettingsScript({ CONFIGURATION: 'Release', FIREBASE_API_KEY: 'key' })).toMatchObject({
    status: 1,
    stderr: 'error: Set FIREBASE_APP_ID FIREBASE_PROJECT_ID in .env or the environment.\n',
  });
});

it('copies the Maps key into the app', () => {
  const { directory } = runSettingsScript({
    CONFIGURATION: 'Debug',
    GOOGLE_MAPS_API_KEY: 'maps-key',
  });

  expect(readFileSync(`${directory}/app/MapsApiKey.txt`, 'utf8')).toBe('maps-key');
});
