import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { registerBackgroundPoll } from '@/core/device/backgroundPoll';
import { createDeviceServices } from '@/core/device/services';
import { startRuntime } from '@/core/runtime';
import type { LocationService } from '@/core/services';
import { lightColors, radii, spacing } from '@/tokens';

import { DevClock, getDevApiUrl } from '../devServer';
import { createPositionWatcher, FIXED_POSITIONS } from '../fixedLocation';

// `localhost` would be the phone itself; Metro's host is the developer's machine.
const [hostname = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];
const deviceServices = createDeviceServices(getDevApiUrl(hostname));
const clock = new DevClock(deviceServices.apiUrl);
void clock.startFollowing();

let isPositionFixed = true;

function togglePosition(): boolean {
  isPositionFixed = !isPositionFixed;
  return isPositionFixed;
}

const watchFixedPosition = createPositionWatcher(() =>
  isPositionFixed ? FIXED_POSITIONS.campus : null,
);

const location: LocationService = {
  ...deviceServices.location,
  watchPosition(listener) {
    const stopFixedWatch = watchFixedPosition(listener);
    const stopDeviceWatch = deviceServices.location.watchPosition((position) => {
      if (!isPositionFixed) listener(position);
    });
    return () => {
      stopFixedWatch();
      stopDeviceWatch();
    };
  },
};

const runtimePromise = startRuntime({ ...deviceServices, clock, location });
registerBackgroundPoll(runtimePromise);

export default function PhoneRoot(): ReactNode {
  const [isSwitchOn, setIsSwitchOn] = useState(isPositionFixed);
  return (
    <View style={StyleSheet.absoluteFill}>
      <AppRoot runtimePromise={runtimePromise} />
      <Pressable
        role="switch"
        aria-checked={isSwitchOn}
        hitSlop={spacing.md}
        style={styles.switch}
        onPress={() => setIsSwitchOn(togglePosition())}
      >
        <Text style={styles.label}>{isSwitchOn ? 'Campus' : 'GPS'}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Rotated into the page margin, where it covers nothing.
  switch: {
    position: 'absolute',
    top: '50%',
    left: -22,
    width: 64,
    height: spacing.page,
    borderRadius: radii.mark,
    backgroundColor: lightColors.tones.neutral.fill,
    transform: [{ rotate: '-90deg' }],
  },
  label: { color: lightColors.onFill, textAlign: 'center' },
});
