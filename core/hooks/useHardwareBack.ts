import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's Back button call `onBack`, instead of leaving the screen, while mounted. */
export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
