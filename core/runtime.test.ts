import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createTestDevice } from '@/testing/createTestDevice';

import { startRuntime } from './runtime';

test.each([
  ['background', false],
  ['active', true],
])('a start in the %s state sets the focus to %s', async (appState, isFocused) => {
  AppState.currentState = appState;
  await startRuntime((await createTestDevice()).services);
  expect(focusManager.isFocused()).toBe(isFocused);
});
