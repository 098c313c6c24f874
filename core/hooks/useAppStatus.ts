import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../services';

const subscribeToConnectivity = (listener: () => void): Unsubscribe =>
  onlineManager.subscribe(listener);
const subscribeToFocus = (listener: () => void): Unsubscribe => focusManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}
