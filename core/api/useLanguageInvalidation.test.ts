import { act, screen } from '@testing-library/react-native';

import { createTestDevice } from '@/testing/createTestDevice';
import { buildFeed, buildNotification } from '@/testing/fixtures/notification';
import { renderApp } from '@/testing/renderApp';

import { applyLanguage } from '../i18n';

test("a language change fetches the server's texts in the new language", async () => {
  const device = await createTestDevice();
  device.api.setReply('GET /notifications', ({ headers }) =>
    buildFeed([buildNotification({ title: `Title in ${headers['Accept-Language']}` })]),
  );
  await renderApp(device, '/notifications');
  await screen.findByText('Title in en');
  await act(() => applyLanguage('vi'));
  expect(await screen.findByText('Title in vi')).toBeOnTheScreen();
});
