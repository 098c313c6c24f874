import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { en } from '@/core/i18n/locales/en';
import { createTestDevice } from '@/testing/createTestDevice';
import { pressControl, renderApp } from '@/testing/renderApp';

const { open: openLabel, close: closeLabel } = en.home.create;

beforeEach(async () => {
  await renderApp(await createTestDevice());
  await pressControl(openLabel);
  await screen.findByRole('button', { name: closeLabel });
});

test('the screen under an overlay is hidden from screen readers until it closes', async () => {
  expect(screen.queryByRole('tab', { name: 'More' })).toBeNull();
  await pressControl(closeLabel);
  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

test('the VoiceOver escape gesture closes an overlay', () => {
  fireEvent(screen.getByRole('button', { name: closeLabel }), 'accessibilityEscape');
  expect(screen.queryByRole('button', { name: closeLabel })).toBeNull();
});

test('an overlay does not cover a screen that opens above its own', async () => {
  act(() => router.push('/notifications'));
  expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: closeLabel })).toBeNull();
});
