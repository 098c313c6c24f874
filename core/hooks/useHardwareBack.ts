import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's Back button call `onBack`, instead of leaving the screen, while mounted. */
export function useHardwareBack(onBack: () => void): void {
  // The newest listener wins, so subscribing again would take Back from an overlay on top.
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
