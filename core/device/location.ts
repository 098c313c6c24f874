import * as Location from 'expo-location';

import type { LocationAccess, LocationService } from '../services';

const MAX_POSITION_AGE_MS = 30_000;

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!permission.granted) return 'denied';
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

export const location: LocationService = {
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),

  watchPosition(listener) {
    const subscriptionPromise = Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, distanceInterval: 0, timeInterval: 1000 },
      ({ coords, timestamp, mocked }) => {
        if (Date.now() - timestamp > MAX_POSITION_AGE_MS) return;
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy ?? undefined,
          isMockLocation: mocked,
        });
      },
    ).catch((error: unknown) => {
      // The listener gets no position, which callers report through their own timeout.
      console.warn('watchPositionAsync failed', error);
    });
    return () => void subscriptionPromise.then((subscription) => subscription?.remove());
  },
};
