import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildErrorReply } from '@/testing/FakeApi';
import { renderApp } from '@/testing/renderApp';

test('a link with a malformed id says that the record does not exist', async () => {
  const device = await createTestDevice();
  device.api.setReply('GET /requests/abc', buildErrorReply(400, 'invalid_input', { field: 'id' }));
  await renderApp(device, '/requests/abc');
  expect(await screen.findByText('This does not exist or has been deleted.')).toBeOnTheScreen();
});
