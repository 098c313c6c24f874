import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network');

async function collectStates(initialState, event?) {
  const states = [];
  getNetworkStateAsync.mockResolvedValue(initialState);
  network.watchConnectivity((isOnline) => states.push(isOnline));
  if (event) addNetworkStateListener.mock.calls[0][0](event);
  await new Promise(setImmediate);
  return states;
}

test('a campus network without internet access is online', async () => {
  expect(await collectStates({ isConnected: true, isInternetReachable: false })).toEqual([true]);
});

test('the initial state does not overwrite a newer event', async () => {
  expect(await collectStates({ isConnected: true }, { isConnected: false })).toEqual([false]);
});
