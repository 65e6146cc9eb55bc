import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { PlatformServices } from '../PlatformServices';
import { buildSettings } from './buildSettings';
import { createNativeLocationProvider } from './createNativeLocationProvider';
import { createNativeNotifier } from './createNativeNotifier';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileSystem } from './nativeFileSystem';
import { NativeMapView } from './NativeMapView';
import { nativePermissions } from './nativePermissions';
import { nativeSharing } from './nativeSharing';
import { observeNativeConnectivity } from './observeNativeConnectivity';

export function createNativePlatform(): PlatformServices {
  return {
    openStorage: createAsyncStorage,
    isOnline: observeNativeConnectivity(),
    getCurrentTime: Date.now,
    getDeviceLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
    reportError: error => console.error(error),
    permissions: nativePermissions,
    fileSystem: nativeFileSystem,
    filePicker: nativeFilePicker,
    sharing: nativeSharing,
    location: createNativeLocationProvider(),
    notifier: createNativeNotifier(),
    DatePicker: NativeDatePicker,
    MapView: buildSettings.hasMapsKey ? NativeMapView : null,
  };
}
