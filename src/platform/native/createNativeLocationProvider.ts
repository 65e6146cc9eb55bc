import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { Position } from '../../../domain/records/fieldSchemas';
import type { LocationProvider } from '../location';
import { registerLocationService } from './registerLocationService';

const FIX_TIMEOUT_MS = 10_000;
const MAXIMUM_FIX_AGE_MS = 60_000;
/** distanceFilter is in metres, and the other numbers are milliseconds. */
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 20,
  interval: 5000,
  maximumAge: 5000,
  timeout: FIX_TIMEOUT_MS,
};

function requestPosition(enableHighAccuracy: boolean): Promise<Position> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      error => reject(new Error(`Geolocation failed with code ${error.code}`)),
      { enableHighAccuracy, timeout: FIX_TIMEOUT_MS, maximumAge: MAXIMUM_FIX_AGE_MS },
    );
  });
}

export function createNativeLocationProvider(): LocationProvider {
  // PermissionGateway prompts; a second authorisation request can hang on iOS.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
  });
  // iOS needs no service: the location background mode keeps the watch running.
  const service = Platform.OS === 'android' ? registerLocationService() : null;

  return {
    // High accuracy fails indoors, and when the user granted approximate location only.
    getCurrentPosition: () => requestPosition(true).catch(() => requestPosition(false)),

    watchPosition({ notice, onPosition, onError }) {
      service?.startService(notice).catch(onError);
      if (Platform.OS === 'ios') {
        // The library enables background updates before it creates its location manager, so the setting
        // takes effect only from the second request on.
        requestPosition(false).catch(() => undefined);
      }
      const watchId = Geolocation.watchPosition(
        ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
        undefined,
        WATCH_OPTIONS,
      );
      return () => {
        Geolocation.clearWatch(watchId);
        service?.stopService().catch(onError);
      };
    },
  };
}
