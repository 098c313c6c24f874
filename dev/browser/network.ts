import { type AxiosAdapter, AxiosError, getAdapter } from 'axios';

import type { NetworkMonitor } from '@/core/services';

import { getSimulation, subscribeToSimulation } from './simulation';

const SLOW_NETWORK_DELAY_MS = 4000;
const sendWithXhr = getAdapter('xhr');

function isNetworkOnline(): boolean {
  return navigator.onLine && getSimulation().network !== 'offline';
}

export const network: NetworkMonitor = {
  watchConnectivity(listener) {
    const reportState = (): void => listener(isNetworkOnline());
    const controller = new AbortController();
    window.addEventListener('online', reportState, controller);
    window.addEventListener('offline', reportState, controller);
    const unsubscribe = subscribeToSimulation(reportState);
    reportState();
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};

export const httpAdapter: AxiosAdapter = async (config) => {
  if (!isNetworkOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (getSimulation().network === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_NETWORK_DELAY_MS));
  }
  return sendWithXhr(config);
};
