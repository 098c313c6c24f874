import { focusManager } from '@tanstack/react-query';

import { WebSocketPushChannel } from '@/core/push/WebSocketPushChannel';
import type { LinkService, LocationService, Services } from '@/core/services';

import type { DevClock } from '../devServer';
import { createPositionWatcher, FIXED_POSITIONS } from '../fixedLocation';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { httpAdapter, network } from './network';
import { createBrowserNotifications } from './notifications';
import { getSimulation, updateSimulation } from './simulation';
import { openBrowserDatabase, tokenStore } from './storage';

const location: LocationService = {
  getAccess: () => Promise.resolve(getSimulation().location),
  requestAccess() {
    if (getSimulation().location === 'undetermined') updateSimulation({ location: 'granted' });
    return location.getAccess();
  },
  watchPosition: createPositionWatcher(() => FIXED_POSITIONS[getSimulation().position]),
};

const links: LinkService = {
  // A browser has no calendar app to subscribe, so it downloads the feed.
  openUrl: (url) => Promise.resolve(window.open(url.replace(/^webcal:/, 'http:'))),
  shareUrl: (url) => Promise.resolve(window.prompt('Share this link', url)),
};

/** Acts as the return from the phone's Settings app, after which the app reads everything again. */
export function simulateResume(): void {
  focusManager.onFocus();
}

export async function createBrowserServices(apiUrl: string, clock: DevClock): Promise<Services> {
  return {
    apiUrl,
    httpAdapter,
    clock,
    tokenStore,
    database: await openBrowserDatabase(),
    network,
    location,
    camera,
    files,
    links,
    notifications: createBrowserNotifications(clock),
    createPushChannel: (getAccessToken) => new WebSocketPushChannel(apiUrl, getAccessToken),
    DatePicker,
    openSettings: () => {
      updateSimulation({ location: 'granted', camera: 'granted' });
      simulateResume();
    },
  };
}
