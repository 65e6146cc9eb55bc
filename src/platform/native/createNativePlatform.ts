import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { ListenerPushGateway } from '../ListenerPushGateway';
import type { PlatformServices } from '../PlatformServices';
import { buildSettings } from './buildSettings';
import { createNativeBluetooth } from './createNativeBluetooth';
import { createNativeLocationProvider } from './createNativeLocationProvider';
import { createNativeNotifier } from './createNativeNotifier';
import { nativeBiometrics } from './nativeBiometrics';
import { installGlobalErrorHandler, reportNativeError } from './nativeCrashReporting';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeKeychain } from './nativeKeychain';
import { NativeMapView } from './NativeMapView';
import { nativePermissions } from './nativePermissions';
import { nativeSharing } from './nativeSharing';
import { observeNativeAppState } from './observeNativeAppState';
import { observeNativeConnectivity } from './observeNativeConnectivity';
import NativePrivacyCover from './specs/NativePrivacyCover';

export function createNativePlatform(): PlatformServices {
  installGlobalErrorHandler();

  return {
    openStorage: createAsyncStorage,
    isOnline: observeNativeConnectivity(),
    isForeground: observeNativeAppState(),
    biometrics: nativeBiometrics,
    setPrivacyCoverEnabled: isEnabled => NativePrivacyCover.setEnabled(isEnabled),
    getCurrentTime: Date.now,
    getDeviceLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
    reportError: reportNativeError,
    bluetooth: createNativeBluetooth(),
    permissions: nativePermissions,
    fileSystem: nativeFileSystem,
    filePicker: nativeFilePicker,
    sharing: nativeSharing,
    location: createNativeLocationProvider(),
    notifier: createNativeNotifier(),
    push: new ListenerPushGateway(),
    keychain: nativeKeychain,
    DatePicker: NativeDatePicker,
    MapView: buildSettings.hasMapsKey ? NativeMapView : null,
  };
}
