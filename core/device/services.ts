import { getAdapter } from 'axios';
import { openDatabaseSync } from 'expo-sqlite';
import { Linking, Share } from 'react-native';

import { WebSocketPushChannel } from '../push/WebSocketPushChannel';
import type { Services } from '../services';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { location } from './location';
import { network } from './network';
import { createSystemNotifications } from './notifications';
import { tokenStore } from './tokenStore';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpAdapter: getAdapter('xhr'),
    clock: { now: () => new Date() },
    tokenStore,
    database: openDatabaseSync('rostra.db'),
    network,
    location,
    camera,
    files,
    links: {
      openUrl: (url) => Linking.openURL(url),
      // Android ignores the `url` field.
      shareUrl: (url) => Share.share({ message: url }),
    },
    notifications: createSystemNotifications(),
    createPushChannel: (getAccessToken) => new WebSocketPushChannel(apiUrl, getAccessToken),
    DatePicker,
    openSettings: () => void Linking.openSettings(),
  };
}
