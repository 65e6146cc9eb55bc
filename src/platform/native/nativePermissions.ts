import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionGateway, PermissionName } from '../permissions';

const PERMISSIONS_BY_NAME: Record<
  Exclude<PermissionName, 'notifications'>,
  Permission[]
> = Platform.OS === 'ios'
  ? {
      bluetooth: [PERMISSIONS.IOS.BLUETOOTH],
      camera: [PERMISSIONS.IOS.CAMERA],
      location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
    }
  : {
      // Android takes photos through the camera app, which needs no permission.
      camera: [],
      // Before Android 12, scanning needs the location permission.
      bluetooth:
        Number(Platform.Version) >= 31
          ? [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
          : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION],
      location: [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ],
    };

function isGranted(status: PermissionStatus): boolean {
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

/** One granted permission suffices, so approximate location counts. */
async function isAnyGranted(permissions: Permission[]): Promise<boolean> {
  return (
    permissions.length === 0 || Object.values(await checkMultiple(permissions)).some(isGranted)
  );
}

export const nativePermissions: PermissionGateway = {
  async requestPermission(name) {
    if (name === 'notifications') {
      return isGranted((await requestNotifications(['alert', 'sound', 'badge'])).status);
    }
    if (!(await isAnyGranted(PERMISSIONS_BY_NAME[name]))) {
      await requestMultiple(PERMISSIONS_BY_NAME[name]);
    }
    // The request's own result is "unavailable" on iOS while Bluetooth is off, even when granted.
    return isAnyGranted(PERMISSIONS_BY_NAME[name]);
  },
  async hasPermission(name) {
    if (name === 'notifications') {
      return isGranted((await checkNotifications()).status);
    }
    return isAnyGranted(PERMISSIONS_BY_NAME[name]);
  },
  openSettings: () => openSettings(),
};
