import Geolocation from '@react-native-community/geolocation';
import type { Position } from '../../../domain/records/fieldSchemas';
import type { LocationProvider } from '../location';

const FIX_TIMEOUT_MS = 10_000;
const MAXIMUM_FIX_AGE_MS = 60_000;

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
  Geolocation.setRNConfiguration({ skipPermissionRequests: true });

  return {
    // High accuracy fails indoors, and when the user granted approximate location only.
    getCurrentPosition: () => requestPosition(true).catch(() => requestPosition(false)),
  };
}
