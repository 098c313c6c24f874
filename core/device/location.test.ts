import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { location } from './location';

jest.mock('expo-location');

const GRANTED = { status: 'granted', granted: true };

test.each([
  [{ ...GRANTED, android: { accuracy: 'fine' } }, true, 'granted'],
  [{ ...GRANTED, android: { accuracy: 'coarse' } }, true, 'approximate'],
  [{ ...GRANTED, ios: { accuracy: 'reduced' } }, true, 'approximate'],
  [{ status: 'denied', granted: false }, true, 'denied'],
  [{ status: 'undetermined', granted: false }, true, 'undetermined'],
  [GRANTED, false, 'servicesOff'],
])(
  'permission %j with services enabled %s is %s',
  async (permission, areServicesEnabled, expectedAccess) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
    expect(await location.getAccess()).toBe(expectedAccess);
  },
);

test('a last known position is not reported', () => {
  Location.watchPositionAsync.mockImplementation(async (_options, callback) => {
    callback({
      coords: { latitude: 21, longitude: 105, accuracy: 5 },
      timestamp: Date.now() - 3_600_000,
    });
    callback({ coords: { latitude: 10, longitude: 106, accuracy: 5 }, timestamp: Date.now() });
  });
  const listener = jest.fn();
  location.watchPosition(listener);
  expect(listener.mock.calls).toEqual([[{ lat: 10, lng: 106, accuracyM: 5 }]]);
});

test('a watch that is stopped before it has started is removed', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const stopWatching = location.watchPosition(jest.fn());
  stopWatching();
  await new Promise(setImmediate);
  expect(remove).toHaveBeenCalled();
});

test('a watch does not open the Android accuracy dialog', () => {
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  location.watchPosition(jest.fn());
  expect(Location.watchPositionAsync.mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
});

test('an Android phone whose clock is 5 minutes fast reports its second fix', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const timestamp = Date.now() - 300_000;
  Location.watchPositionAsync.mockImplementation(async (_options, callback) => {
    callback({ coords: { latitude: 21, longitude: 105 }, timestamp });
    callback({ coords: { latitude: 10, longitude: 106 }, timestamp: timestamp + 1000 });
  });
  const listener = jest.fn();
  location.watchPosition(listener);
  expect(listener.mock.calls).toEqual([[{ lat: 10, lng: 106 }]]);
});
