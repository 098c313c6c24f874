import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { LocationAccess, LocationService } from '../services';

const MAX_POSITION_AGE_MS = 30_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's accuracy dialog pauses the app. Each resume starts a new watch, which would open
  // the dialog again for a user who has just declined it.
  mayShowUserSettingsDialog: false,
};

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
    let previousTimestamp = Infinity;
    const subscriptionPromise = Location.watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords, timestamp, mocked }) => {
        // An Android fix can carry satellite time, which a manually set clock is always ahead of.
        const isLiveUpdate = Platform.OS === 'android' && timestamp > previousTimestamp;
        previousTimestamp = timestamp;
        if (!isLiveUpdate && Date.now() - timestamp > MAX_POSITION_AGE_MS) return;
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
