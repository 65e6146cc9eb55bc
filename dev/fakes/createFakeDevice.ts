import type { DeviceServices } from '../../src/platform/PlatformServices';
import type { KeyValueStorage } from '../../src/platform/storage';
import { Observable } from '../../src/utils/Observable';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeKeychain } from './createFakeKeychain';
import { FakeBiometrics } from './FakeBiometrics';
import { FakeBluetooth } from './FakeBluetooth';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeNotifier } from './FakeNotifier';
import { FakePermissions } from './FakePermissions';
import { FakePushGateway } from './FakePushGateway';
import { FakeSharing } from './FakeSharing';
import { MemoryStorage } from './MemoryStorage';

export function createFakeDevice<Storage extends KeyValueStorage>(
  openStorage: (name: string) => Storage,
) {
  /** Set offsetMs to simulate a wrong clock, or to act in the past. */
  const clock = { offsetMs: 0 };
  const getCurrentTime = () => Date.now() + clock.offsetMs;
  const permissions = new FakePermissions();
  const isPrivacyCoverEnabled = new Observable(false);
  const reportedErrors: unknown[] = [];

  const services = {
    openStorage,
    isOnline: new Observable(true),
    isForeground: new Observable(true),
    biometrics: new FakeBiometrics(),
    setPrivacyCoverEnabled: (isEnabled: boolean) => isPrivacyCoverEnabled.setValue(isEnabled),
    getCurrentTime,
    getDeviceLocale: (): string => 'en-RW',
    reportError: (error: unknown) => {
      reportedErrors.push(error);
    },
    bluetooth: new FakeBluetooth(),
    permissions,
    fileSystem: createFakeFileSystem(openStorage('files')),
    filePicker: new FakeFilePicker(),
    sharing: new FakeSharing(),
    location: new FakeLocationProvider(permissions),
    notifier: new FakeNotifier(getCurrentTime),
    push: new FakePushGateway(),
    keychain: createFakeKeychain(openStorage('keychain')),
  } satisfies DeviceServices;

  return { ...services, clock, isPrivacyCoverEnabled, reportedErrors };
}

export type FakeDevice = ReturnType<typeof createFakeDevice<MemoryStorage>>;
