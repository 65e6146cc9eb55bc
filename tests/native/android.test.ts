import { readFileSync } from 'node:fs';

const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
const requestedPermissions = [
  ...manifest.matchAll(
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
  ),
].map(match => match[1]);

it('requests these permissions and no others', () => {
  expect(requestedPermissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'USE_BIOMETRIC',
  ]);
});

it.each([
  'android:allowBackup="false"',
  'android:dataExtractionRules=',
  'android:foregroundServiceType="location"',
  'android:usesPermissionFlags="neverForLocation"',
  '"android.hardware.bluetooth_le" android:required="false"',
])('declares %s', attribute => {
  expect(manifest).toContain(attribute);
});

it('signs a release with the release key', () => {
  expect(readFileSync('android/app/build.gradle', 'utf8')).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

it('loads the development entry point from Metro', () => {
  expect(
    readFileSync('android/app/src/main/java/rw/dukanike/app/MainApplication.kt', 'utf8'),
  ).toContain('jsMainModulePath = "dev/index"');
});
