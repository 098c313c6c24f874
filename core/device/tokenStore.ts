import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SessionTokens } from '../api/generated';
import type { TokenStore } from '../services';

const STAFF_ID_KEY = 'staffId';
const ACCESS_TOKEN_KEY = 'accessToken';
const REFRESH_TOKEN_KEY = 'refreshToken';

/** Readable by a background task while the phone is locked, and never restored to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function clearTokens(): Promise<void> {
  await Promise.all([
    AsyncStorage.removeItem(STAFF_ID_KEY),
    SecureStore.deleteItemAsync(ACCESS_TOKEN_KEY, OPTIONS),
    SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY, OPTIONS),
  ]);
}

async function readTokens(): Promise<SessionTokens | null> {
  const [staffId, accessToken, refreshToken] = await Promise.all([
    AsyncStorage.getItem(STAFF_ID_KEY),
    SecureStore.getItemAsync(ACCESS_TOKEN_KEY, OPTIONS),
    SecureStore.getItemAsync(REFRESH_TOKEN_KEY, OPTIONS),
  ]);
  if (staffId && accessToken && refreshToken) return { staffId, accessToken, refreshToken };
  // The iOS keychain outlives an uninstall and AsyncStorage does not, so tokens without a staff
  // id belong to an earlier installation.
  await clearTokens();
  return null;
}

export const tokenStore: TokenStore = {
  clearTokens,
  // Both the Android Keystore and a keychain before its first unlock can refuse a read. The app
  // then starts signed out instead of crashing, and the tokens stay for the next start.
  loadTokens: () =>
    readTokens().catch((error: unknown) => {
      console.warn('readTokens failed', error);
      return null;
    }),
  async saveTokens({ staffId, accessToken, refreshToken }) {
    await Promise.all([
      AsyncStorage.setItem(STAFF_ID_KEY, staffId),
      SecureStore.setItemAsync(ACCESS_TOKEN_KEY, accessToken, OPTIONS),
      SecureStore.setItemAsync(REFRESH_TOKEN_KEY, refreshToken, OPTIONS),
    ]);
  },
};
