import type { ComponentType } from 'react';
import type { ReadonlyObservable } from '../utils/Observable';
import type { BiometricSensor } from './biometrics';
import type { BluetoothCentral } from './bluetooth';
import type { FilePicker, PrivateFileSystem, SharingGateway } from './files';
import type { Keychain } from './keychain';
import type { LocationProvider } from './location';
import type { LocalNotifier } from './notifications';
import type { PermissionGateway } from './permissions';
import type { PushGateway } from './push';
import type { KeyValueStorage } from './storage';
import type { DatePickerProps, MapViewProps } from './views';

/** The device capabilities that services use. None of them depends on React. */
export interface DeviceServices {
  openStorage(name: string): KeyValueStorage;
  isOnline: ReadonlyObservable<boolean>;
  isForeground: ReadonlyObservable<boolean>;
  biometrics: BiometricSensor;
  /** Hides the app's content from the app switcher. */
  setPrivacyCoverEnabled(isEnabled: boolean): void;
  /** The device's clock, in epoch milliseconds. It can be wrong. */
  getCurrentTime(): number;
  /** A BCP 47 tag, such as fr-RW. */
  getDeviceLocale(): string;
  /** For unexpected errors. Messages must hold no personal data. */
  reportError(error: unknown): void;
  bluetooth: BluetoothCentral;
  permissions: PermissionGateway;
  fileSystem: PrivateFileSystem;
  filePicker: FilePicker;
  sharing: SharingGateway;
  location: LocationProvider;
  notifier: LocalNotifier;
  push: PushGateway;
  keychain: Keychain;
}

export interface PlatformServices extends DeviceServices {
  /** Open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** null in a build without a Google Maps key, where mounting the map would crash. */
  MapView: ComponentType<MapViewProps> | null;
}
