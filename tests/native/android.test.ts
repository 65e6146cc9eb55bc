import { readFileSync } from 'node:fs';

const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
const application = readFileSync(
  'android/app/src/main/java/rw/dukanike/app/MainApplication.kt',
  'utf8',
);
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

it.each(['COARSE', 'FINE'])("removes a library's duplicate of ACCESS_%s_LOCATION", accuracy => {
  expect(manifest).toContain(
    `<uses-permission-sdk-23 android:name="android.permission.ACCESS_${accuracy}_LOCATION" tools:node="remove"`,
  );
});

it('declares the file provider that the share sheet uses', () => {
  const [, authoritySuffix] = application.match(/getFileProviderAuthority.*"\$packageName(.+)"/);

  expect(manifest).toContain(`android:authorities="\${applicationId}${authoritySuffix}"`);
});

it('signs a release with the release key', () => {
  expect(readFileSync('android/app/build.gradle', 'utf8')).toMatch(
    /release \{\s+signingConfig signingConfigs\.release/,
  );
});

it('loads the development entry point from Metro', () => {
  expect(application).toContain('jsMainModulePath = "dev/index"');
});
