import { getAdapter } from 'axios';
import { openDatabaseSync } from 'expo-sqlite';
import { Linking } from 'react-native';

import type { Services } from '../services';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { location } from './location';
import { network } from './network';
import { tokenStore } from './tokenStore';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    httpAdapter: getAdapter('xhr'),
    clock: { now: () => new Date() },
    tokenStore,
    database: openDatabaseSync('rostra.db'),
    network,
    location,
    camera,
    files,
    DatePicker,
    openSettings: () => void Linking.openSettings(),
  };
}
