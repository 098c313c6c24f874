import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildHome } from '@/testing/fixtures/home';
import { renderApp } from '@/testing/renderApp';

test('More counts on-time days out of the present, late and missing ones', async () => {
  const device = await createTestDevice();
  const counts = { present: 2, late: 1, missing: 1, leave: 1, holiday: 1 };
  device.api.setReply(
    'GET /home',
    buildHome({ recentAttendance: { items: [], days: [], counts } }),
  );
  await renderApp(device, '/more');
  expect(await screen.findByText('2/4')).toBeOnTheScreen();
});
