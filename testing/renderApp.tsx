import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/navigation/AppProviders';
import { startRuntime } from '@/core/runtime';

afterEach(() => jest.useRealTimers());

/** Starts the whole app on `device`, under fake timers. A second call is a cold start. */
export async function renderApp(device, initialUrl = '/') {
  const runtime = await startRuntime(device.services);
  return renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // An async `act` also covers a handler that continues after a promise, as a confirmation does.
  await act(async () => void fireEvent.press(control));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
