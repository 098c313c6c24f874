import { act, screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildHome } from '@/testing/fixtures/home';
import { buildTeachingSession, buildTeachingSummary } from '@/testing/fixtures/teaching';
import { renderApp } from '@/testing/renderApp';

test.each([
  ['startsAt', 'Calculus I'],
  ['endsAt', 'No upcoming classes'],
])('at the %s of the last class, an open Home shows %s', async (field, expectedText) => {
  const device = await createTestDevice();
  const nextSession = buildTeachingSession();
  device.api.setReply('GET /home', buildHome({ teaching: buildTeachingSummary({ nextSession }) }));
  await renderApp(device);
  await screen.findByText('Calculus I');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  device.api.setReply('GET /home', buildHome());
  device.now = nextSession[field];
  // The first tick renders the new time, which starts the 30 s poll.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => jest.advanceTimersByTimeAsync(31_000));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
