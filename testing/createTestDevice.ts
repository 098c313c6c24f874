import initSqlJs from 'sql.js';

import { DatePicker } from '@/core/device/DatePicker';
import { createFakePushChannel } from '@/dev/fakePush';
import { createPositionWatcher, FIXED_POSITIONS } from '@/dev/fixedLocation';
import { wrapSqlJsDatabase } from '@/dev/sqlJsDatabase';

import { API_URL, FakeApi } from './FakeApi';
import { buildAccount, buildTokens, getCampusInstant } from './fixtures/account';
import { buildHome } from './fixtures/home';

export const PHOTO = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', sizeBytes: 2048 };

function createFakeFiles() {
  const retainedFiles = new Map();
  return {
    pickFile: jest.fn(async () => null),
    uploadFile: jest.fn(async ({ name, sizeBytes }) => ({
      status: 201,
      body: JSON.stringify({ id: 'file-1', name, sizeBytes, mimeType: 'application/pdf' }),
    })),
    downloadFile: jest.fn(async (name) => `file:///downloads/${name}`),
    openFile: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    clearDownloads: jest.fn(async () => {}),
    retainFile: async (file, name) => void retainedFiles.set(name, file),
    findRetainedFile: (name) => retainedFiles.get(name) ?? null,
    deleteRetainedFile: (name) => retainedFiles.delete(name),
  };
}

/** A signed-in lecturer's phone, on campus at 07:20 on Monday 1 March 2027. */
export async function createTestDevice() {
  const { Database } = await initSqlJs();
  const connectivityListeners = new Set();
  const api = new FakeApi();
  api.setReply('GET /me', buildAccount());
  api.setReply('GET /home', buildHome());
  api.setReply('GET /notifications', { items: [], nextCursor: null, unreadCount: 0 });
  api.setReply('GET /reminders', { classes: [], checkOuts: [] });
  api.setReply('POST /devices', {});
  api.setReply(
    'POST /auth/refresh',
    buildTokens({ accessToken: 'access-2', refreshToken: 'refresh-2' }),
  );

  const device = {
    api,
    now: getCampusInstant('2027-03-01 07:20'),
    pushChannel: createFakePushChannel(),
    tokens: buildTokens(),
    /** The scheduled reminders, by kind. */
    reminders: { class: [], check_out: [] },
    locationAccess: 'granted',
    position: FIXED_POSITIONS.campus,
    setOnline(isOnline: boolean) {
      api.isReachable = isOnline;
      connectivityListeners.forEach((listener) => listener(isOnline));
    },
    services: {
      apiUrl: API_URL,
      httpAdapter: api.adapter,
      clock: { now: () => new Date(device.now) },
      tokenStore: {
        loadTokens: async () => device.tokens,
        saveTokens: async (tokens) => void (device.tokens = tokens),
        clearTokens: async () => void (device.tokens = null),
      },
      database: wrapSqlJsDatabase(new Database()),
      network: {
        watchConnectivity(listener) {
          listener(api.isReachable);
          connectivityListeners.add(listener);
          return () => connectivityListeners.delete(listener);
        },
      },
      location: {
        getAccess: async () => device.locationAccess,
        requestAccess: async () => (device.locationAccess = 'granted'),
        watchPosition: createPositionWatcher(() => device.position),
      },
      camera: {
        isPermissionDenied: jest.fn(async () => false),
        takePhoto: jest.fn(async () => PHOTO),
        pickPhoto: jest.fn(async () => PHOTO),
        recoverPendingPhoto: jest.fn(async () => null),
      },
      files: createFakeFiles(),
      links: { openUrl: jest.fn(async () => {}), shareUrl: jest.fn(async () => {}) },
      notifications: {
        requestPermission: jest.fn(async () => {}),
        isPermissionGranted: jest.fn(async () => true),
        presentNotification: jest.fn(async () => {}),
        watchTaps: jest.fn(() => () => {}),
        replaceReminders: async (kind, reminders) => void (device.reminders[kind] = reminders),
        clearNotifications: jest.fn(async () => {}),
      },
      createPushChannel: () => device.pushChannel,
      DatePicker,
      openSettings: jest.fn(),
    },
  };
  return device;
}
