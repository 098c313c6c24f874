import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../services';

export const network: NetworkMonitor = {
  watchConnectivity(listener) {
    let hasReceivedEvent = false;
    // `isInternetReachable` is ignored: the server may be on a campus network without internet.
    const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    const subscription = addNetworkStateListener((state) => {
      hasReceivedEvent = true;
      reportState(state);
    });
    void getNetworkStateAsync().then((state) => {
      if (!hasReceivedEvent) reportState(state);
    });
    return () => subscription.remove();
  },
};
