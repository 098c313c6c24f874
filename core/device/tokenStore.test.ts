import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';

import { buildTokens } from '@/testing/fixtures/account';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

beforeEach(() => tokenStore.saveTokens(buildTokens()));

test('saved tokens are loaded', async () => {
  expect(await tokenStore.loadTokens()).toEqual(buildTokens());
});

test('cleared tokens are not loaded', async () => {
  await tokenStore.clearTokens();
  expect(await tokenStore.loadTokens()).toBeNull();
});

test('tokens that the keychain kept through an uninstall are discarded', async () => {
  await AsyncStorage.clear();
  expect(await tokenStore.loadTokens()).toBeNull();
});

test('a refused read loads no tokens and keeps them for the next start', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  expect(await tokenStore.loadTokens()).toBeNull();
  expect(await tokenStore.loadTokens()).toEqual(buildTokens());
});
