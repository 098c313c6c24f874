import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { getCampusInstant } from '@/testing/fixtures/account';
import { buildTeachingSession } from '@/testing/fixtures/teaching';
import { pressControl, renderApp } from '@/testing/renderApp';

// The class screen reads two queries.
const REPLIES = {
  'GET /teaching-sessions/session-1': buildTeachingSession(),
  'GET /documents': { items: [], nextCursor: null },
};

let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.now = getCampusInstant('2027-03-01 09:14:50');
  for (const [route, reply] of Object.entries(REPLIES)) device.api.setReply(route, reply);
  await renderApp(device, '/sessions/session-1');
  await screen.findByText('No documents yet');
  act(() => device.setOnline(false));
});

test("an offline screen has one bar, with the time of the app's clock", async () => {
  expect(await screen.findByText(/Last updated/)).toHaveTextContent('Offline · Last updated 09:14');
});

test('the bar is removed when the connection returns', async () => {
  await screen.findByText(/Last updated/);
  act(() => device.setOnline(true));
  await waitFor(() => expect(screen.queryByText(/Last updated/)).toBeNull());
});

test('Retry refetches every query of the screen', async () => {
  const countRequests = () =>
    Object.keys(REPLIES).map((route) => device.api.listRequests(route).length);
  const expectedCounts = countRequests().map((count) => count + 1);
  device.api.isReachable = true;
  await pressControl('Retry');
  await waitFor(() => expect(countRequests()).toEqual(expectedCounts));
});
